import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError, type Refusal } from '@philanthropy/core/api/refusal';
import type { Day } from '@philanthropy/core/calendar/day';
import { checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import { checkGrantCanProceed } from '@philanthropy/core/grants/rules';
import type { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { checkSecondPerson } from '@philanthropy/core/payments/rules';
import type { Payment } from '@philanthropy/core/payments/schemas';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../db/connect';
import { fetchPage } from '../../db/fetch-page';
import { GRANT_REFERENCE } from '../../db/references';
import { getFundRole, getToday, type Caller, type CallerContext } from '../../services';
import { isEligibleOn } from '../nonprofits/queries';

/** Raising the setting never frees a grant that has been approved. Lowering it holds at once. */
export const TWO_PERSON_THRESHOLD = sql<number>`least(
  grants.two_person_threshold_major,
  (SELECT two_person_threshold_major FROM organisation)
)`;

const HAS_OTHER_PAYER = sql<boolean>`EXISTS (
  SELECT FROM users
  WHERE users.role = 'staff' AND users.status = 'approved' AND users.id <> grants.approved_by
    AND NOT EXISTS (SELECT FROM fund_access WHERE user_id = users.id AND fund_id = grants.fund_id)
)`;

/** Grants with everything that the checks for payment need to know on `today`. */
export function selectPaymentFacts(db: Database, today: Day) {
  return db
    .selectFrom('grants')
    .innerJoin('funds', 'funds.id', 'grants.fund_id')
    .innerJoin('nonprofits', 'nonprofits.id', 'grants.nonprofit_id')
    .select([
      'grants.id',
      'grants.fund_id',
      'grants.amount_minor',
      'grants.submitted_on',
      'grants.approved_by',
      'grants.status as grant_status',
      GRANT_REFERENCE.as('reference'),
      'funds.name as fund_name',
      'funds.status as fund_status',
      'funds.currency',
      'funds.available_minor',
      'nonprofits.name as nonprofit_name',
      isEligibleOn(today).as('eligible'),
      HAS_OTHER_PAYER.as('has_other_payer'),
      TWO_PERSON_THRESHOLD.as('two_person_threshold_major'),
      sql<string | null>`(
        SELECT run_id FROM payment_run_items WHERE grant_id = grants.id AND status = 'held'
      )`.as('holding_run_id'),
    ])
    .where('grants.is_hidden_from_staff', '=', false);
}

type PaymentFacts = InferResult<ReturnType<typeof selectPaymentFacts>>[number];

export function getPaymentFacts(db: Database, grantId: string, today: Day): Promise<PaymentFacts> {
  return selectPaymentFacts(db, today)
    .where('grants.id', '=', grantId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Every check that must pass before `payer` sends the money of a grant. */
export function checkPayment(facts: PaymentFacts, payer: Caller): Refusal | undefined {
  if (facts.grant_status !== 'approved') {
    return { error: 'invalid_transition', status: facts.grant_status };
  }
  return (
    checkConflictOfInterest(getFundRole(payer, facts.fund_id)) ??
    checkGrantCanProceed({ ...facts, status: facts.fund_status }, facts) ??
    checkSecondPerson(facts, payer.id)
  );
}

export function addBlocker<Facts extends PaymentFacts>(
  facts: Facts,
  payer: Caller,
): Facts & Payment {
  return { ...facts, blocker: checkPayment(facts, payer)?.error ?? null };
}

export async function getPayment(context: CallerContext, { id }: { id: string }): Promise<Payment> {
  return addBlocker(await getPaymentFacts(context.db, id, getToday(context)), context.caller);
}

export async function listDuePayments(
  context: CallerContext,
  input: InputOf<typeof paymentEndpoints.listDuePayments>,
): Promise<Page<Payment>> {
  const { db, caller } = context;
  const heldGrantIds = db
    .selectFrom('payment_run_items')
    .select('grant_id')
    .where('status', '=', 'held');
  let query = selectPaymentFacts(db, getToday(context))
    .where('grants.status', '=', 'approved')
    .where('grants.id', 'not in', heldGrantIds);
  if (input.currency) query = query.where('funds.currency', '=', input.currency);

  const page = await fetchPage(query, input, {
    direction: 'asc',
    keys: { 'grants.sequence': 'integer' },
  });
  return { ...page, items: page.items.map((facts) => addBlocker(facts, caller)) };
}
