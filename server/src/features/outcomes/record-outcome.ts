import type { InputOf } from '@philanthropy/core/api/endpoint';
import { enforceRule } from '@philanthropy/core/api/refusal';
import { checkBankDay } from '@philanthropy/core/funds/rules';
import type { outcomeEndpoints } from '@philanthropy/core/outcomes/endpoints';
import { checkGrantPaid } from '@philanthropy/core/outcomes/rules';
import type { Outcome, OutcomeContent } from '@philanthropy/core/outcomes/schemas';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { createOnce } from '../../db/create-once';
import { getToday, type CallerContext } from '../../services';
import { getGrantForStaff } from '../grants/get-grant-for-staff';
import { waiveAwaitedRequest } from '../outcome-requests/waive-awaited-request';
import { getOutcome } from './queries';

type NewOutcome = OutcomeContent & Pick<Outcome, 'id' | 'grant_id' | 'reported_on' | 'source'>;

/** Publishes `outcome` to the grant's fund and queues its notification. */
export async function insertOutcome(
  transaction: Transaction,
  context: CallerContext,
  outcome: NewOutcome,
): Promise<void> {
  const grant = await getGrantForStaff(transaction, outcome.grant_id);
  enforceRule(checkGrantPaid(grant));

  await transaction
    .insertInto('outcomes')
    .values({ ...outcome, fund_id: grant.fund_id })
    .execute();
  await recordActivity(transaction, context, {
    kind: 'outcome.recorded',
    subjectId: outcome.grant_id,
    fundId: grant.fund_id,
    details: { outcome_id: outcome.id, source: outcome.source },
    shouldAnnounce: true,
  });
}

export async function recordOutcome(
  context: CallerContext,
  { id: grant_id, ...content }: InputOf<typeof outcomeEndpoints.recordOutcome>,
): Promise<Outcome> {
  enforceRule(checkBankDay('reported_on', content.reported_on, getToday(context)));

  const outcomeId = await createOnce(context, async (transaction, id) => {
    await insertOutcome(transaction, context, { ...content, id, grant_id, source: 'staff' });
    await waiveAwaitedRequest(transaction, grant_id);
  });
  return getOutcome(context.db, outcomeId);
}
