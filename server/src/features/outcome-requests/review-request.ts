import { randomUUID } from 'node:crypto';
import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import type { outcomeRequestEndpoints } from '@philanthropy/core/outcome-requests/endpoints';
import {
  checkRequestTransition,
  type OutcomeRequestStatus,
} from '@philanthropy/core/outcome-requests/lifecycle';
import type { OutcomeRequest } from '@philanthropy/core/outcome-requests/schemas';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { getToday, type CallerContext } from '../../services';
import { insertOutcome } from '../outcomes/record-outcome';
import { selectRequestByGrant } from './queries';

async function transitionRequest(
  transaction: Transaction,
  grantId: string,
  status: OutcomeRequestStatus,
): Promise<OutcomeRequest & { fund_id: string }> {
  const request = await selectRequestByGrant(transaction, grantId)
    .select('grants.fund_id')
    .forUpdate('requests')
    .executeTakeFirstOrThrow(createNotFoundError);
  enforceRule(checkRequestTransition(request, status));
  await transaction
    .updateTable('outcome_requests')
    .set({ status })
    .where('grant_id', '=', grantId)
    .execute();
  return { ...request, status };
}

export function publishOutcomeReport(
  context: CallerContext,
  { id, ...content }: InputOf<typeof outcomeRequestEndpoints.publishOutcomeReport>,
): Promise<OutcomeRequest> {
  return context.db.transaction().execute(async (transaction) => {
    const request = await transitionRequest(transaction, id, 'published');
    await insertOutcome(transaction, context, {
      ...content,
      id: randomUUID(),
      grant_id: id,
      reported_on: request.submitted_on ?? getToday(context),
      source: 'nonprofit',
    });
    return request;
  });
}

/** Ends the request of `grantId` without an outcome. */
export function closeOutcomeRequest(
  context: CallerContext,
  grantId: string,
  status: 'waived' | 'discarded',
): Promise<OutcomeRequest> {
  return context.db.transaction().execute(async (transaction) => {
    const request = await transitionRequest(transaction, grantId, status);
    await recordActivity(transaction, context, {
      kind: `outcome_request.${status}`,
      subjectId: grantId,
      fundId: request.fund_id,
    });
    return request;
  });
}
