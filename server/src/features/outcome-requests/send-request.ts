import { randomBytes } from 'node:crypto';
import { createNotFoundError, enforceRule, RefusalError } from '@philanthropy/core/api/refusal';
import { addMonths } from '@philanthropy/core/calendar/day';
import { checkRequestTransition } from '@philanthropy/core/outcome-requests/lifecycle';
import type { OutcomeRequest } from '@philanthropy/core/outcome-requests/schemas';
import { checkGrantPaid } from '@philanthropy/core/outcomes/rules';
import { sql } from 'kysely';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { createOnce } from '../../db/create-once';
import { enqueueJob } from '../../jobs/job';
import { getToday, type CallerContext, type Services } from '../../services';
import { mailGrantLetterJob } from './mail-grant-letter';
import { selectRequestByGrant } from './queries';

const TOKEN_BYTES = 24;
const LINK_LIFETIME_MONTHS = 12;
const MONTHS_UNTIL_DUE = 6;
const MONTHS_UNTIL_DUE_AFTER_REMINDER = 1;
// A payment run queues many letters at once, and rendering them must not delay other jobs.
const LETTER_JOB_PRIORITY = 10;

function getGrantWithContact(transaction: Transaction, grantId: string) {
  return transaction
    .selectFrom('grants')
    .innerJoin('nonprofits', 'nonprofits.id', 'grants.nonprofit_id')
    .select(['grants.status', 'grants.fund_id', 'nonprofits.contact_email'])
    .where('grants.id', '=', grantId)
    .where('grants.is_hidden_from_staff', '=', false)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Creates or renews the grant's request, and queues the mail that carries its new token. */
async function issueLink(
  transaction: Transaction,
  services: Services,
  grantId: string,
): Promise<void> {
  const { cipher } = services;
  const today = getToday(services);
  // Hexadecimal, because mail clients can cut a trailing "-" or "_" off a link.
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  const linkColumns = {
    status: 'awaiting' as const,
    token_hash: cipher.hashText(token),
    requested_on: today,
    expires_on: addMonths(today, LINK_LIFETIME_MONTHS),
  };

  await transaction
    .insertInto('outcome_requests')
    .values({
      ...linkColumns,
      grant_id: grantId,
      request_count: 1,
      due_on: addMonths(today, MONTHS_UNTIL_DUE),
    })
    .onConflict((conflict) =>
      conflict.column('grant_id').doUpdateSet({
        ...linkColumns,
        request_count: sql`outcome_requests.request_count + 1`,
        due_on: sql`greatest(outcome_requests.due_on, ${addMonths(today, MONTHS_UNTIL_DUE_AFTER_REMINDER)})`,
      }),
    )
    .execute();
  const payload = { encrypted_token: cipher.encryptText(token) };
  await enqueueJob(transaction, mailGrantLetterJob, payload, LETTER_JOB_PRIORITY);
}

/** For the transaction that pays `grantId`. Does nothing if its nonprofit has no contact address. */
export async function enqueueGrantLetter(
  transaction: Transaction,
  services: Services,
  grantId: string,
): Promise<void> {
  const { contact_email } = await getGrantWithContact(transaction, grantId);
  if (contact_email) await issueLink(transaction, services, grantId);
}

export async function sendOutcomeRequest(
  context: CallerContext,
  { id }: { id: string },
): Promise<OutcomeRequest> {
  await createOnce(context, async (transaction) => {
    const grant = await getGrantWithContact(transaction, id);
    enforceRule(checkGrantPaid(grant));
    if (!grant.contact_email) throw new RefusalError({ error: 'no_contact_email' });
    const request = await selectRequestByGrant(transaction, id)
      .forUpdate('requests')
      .executeTakeFirst();
    if (request) enforceRule(checkRequestTransition(request, 'awaiting'));

    await issueLink(transaction, context, id);
    await recordActivity(transaction, context, {
      kind: 'outcome_request.sent',
      subjectId: id,
      fundId: grant.fund_id,
    });
  });
  return selectRequestByGrant(context.db, id).executeTakeFirstOrThrow();
}
