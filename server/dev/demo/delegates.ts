import { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import { inviteDelegate } from '../../test/support/delegate-steps';
import type { Demo } from './demo';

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
