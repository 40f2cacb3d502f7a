import { randomBytes } from 'node:crypto';
import { enforceRule, RefusalError } from '@philanthropy/core/api/refusal';
import { addMonths } from '@philanthropy/core/calendar/day';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { checkRequestTransition } from '@philanthropy/core/outcome-requests/lifecycle';
import type { OutcomeRequest } from '@philanthropy/core/outcome-requests/schemas';
import { checkGrantPaid } from '@philanthropy/core/outcomes/rules';
import { sql } from 'kysely';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { createOnce } from '../../db/create-once';
import { enqueueJob } from '../../jobs/job';
import { getToday, type CallerContext, type Services } from '../../services';
import { getGrantForStaff } from '../grants/get-grant-for-staff';
import { mailGrantLetterJob } from './mail-grant-letter';
import { selectRequestByGrant } from './queries';

const TOKEN_BYTES = 24;
const LINK_LIFETIME_MONTHS = 12;
const MONTHS_UNTIL_DUE = 6;
const MONTHS_UNTIL_DUE_AFTER_REMINDER = 1;
// A payment run queues many letters at once, and rendering them must not delay other jobs.
const LETTER_JOB_PRIORITY = 10;

async function hasContactEmail(transaction: Transaction, grant: Grant): Promise<boolean> {
  const { contact_email } = await transaction
    .selectFrom('nonprofits')
    .select('contact_email')
    .where('id', '=', grant.nonprofit_id)
    .executeTakeFirstOrThrow();
  return contact_email !== null;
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

/** For the transaction that pays `grant`. Does nothing if its nonprofit has no contact address. */
export async function enqueueGrantLetter(
  transaction: Transaction,
  services: Services,
  grant: Grant,
): Promise<void> {
  if (await hasContactEmail(transaction, grant)) await issueLink(transaction, services, grant.id);
}

export async function sendOutcomeRequest(
  context: CallerContext,
  { id }: { id: string },
): Promise<OutcomeRequest> {
  await createOnce(context, async (transaction) => {
    const grant = await getGrantForStaff(transaction, id);
    enforceRule(checkGrantPaid(grant));
    if (!(await hasContactEmail(transaction, grant)))
      throw new RefusalError({ error: 'no_contact_email' });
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
