import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError, RefusalError } from '@philanthropy/core/api/refusal';
import type { outcomeRequestEndpoints } from '@philanthropy/core/outcome-requests/endpoints';
import { checkRequestTransition } from '@philanthropy/core/outcome-requests/lifecycle';
import type { OutcomeLink, OutcomeRequest } from '@philanthropy/core/outcome-requests/schemas';
import { recordActivity } from '../../activity/record-activity';
import { getToday, type Services } from '../../services';
import { getLetterContent } from '../grant-letters/get-letter-content';
import { selectRequestByToken } from './queries';

function isLinkUsed(request: OutcomeRequest): boolean {
  return checkRequestTransition(request, 'submitted') !== undefined;
}

export async function readOutcomeLink(
  services: Services,
  { token }: { token: string },
): Promise<OutcomeLink> {
  const { db } = services;
  const request = await selectRequestByToken(db, services, token).executeTakeFirstOrThrow(
    createNotFoundError,
  );
  const { letterhead, nonprofitName, terms } = await getLetterContent(db, request.id);
  return {
    organisation_name: letterhead.issuer,
    nonprofit_name: nonprofitName,
    terms,
    is_used: isLinkUsed(request),
  };
}

export function submitOutcomeReport(
  services: Services,
  { token, ...content }: InputOf<typeof outcomeRequestEndpoints.submitOutcomeReport>,
): Promise<void> {
  return services.db.transaction().execute(async (transaction) => {
    const request = await selectRequestByToken(transaction, services, token)
      .select('grants.fund_id')
      .forUpdate('requests')
      .executeTakeFirstOrThrow(createNotFoundError);
    // The status is always `submitted`, so that the nonprofit does not learn the review's result.
    if (isLinkUsed(request))
      throw new RefusalError({ error: 'invalid_transition', status: 'submitted' });

    await transaction
      .updateTable('outcome_requests')
      .set({
        status: 'submitted',
        submitted_on: getToday(services),
        metric_label: null,
        metric_value: null,
        ...content,
      })
      .where('grant_id', '=', request.id)
      .execute();
    await recordActivity(transaction, services, {
      kind: 'outcome_request.submitted',
      subjectId: request.id,
      fundId: request.fund_id,
    });
  });
}
