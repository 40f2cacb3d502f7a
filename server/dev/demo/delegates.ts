import { delegateEndpoints, type DelegateRole } from '@philanthropy/core/delegates/endpoints';
import { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import type { OwnedFund } from '../../test/support/giving-factories';
import type { Demo } from './demo';

function inviteDelegate(fund: OwnedFund, email: string, role: DelegateRole): Promise<unknown> {
  return fund.owner.call(delegateEndpoints.inviteDelegate, { id: fund.id, email, role });
}

/** Unanswered invitations, to an applicant and to an advisor, and a named successor. */
export function seedDelegates(demo: Demo): void {
  const { funds, people } = demo;
  demo.scheduleStep(2, () => inviteDelegate(funds.owner, 'agency@example.com', 'view'));
  demo.scheduleStep(1, () =>
    inviteDelegate(funds.director, people.recommendDelegate.email, 'recommend'),
  );
  demo.scheduleStep(400, () =>
    people.owner.call(successionEndpoints.nameSuccessor, {
      id: funds.owner.id,
      name: 'Nkechi Okonjo',
      email: people.viewDelegate.email,
      wishes:
        'Keep the girls’ sport programmes going for at least five years. After that, I trust her judgement.',
    }),
  );
}
