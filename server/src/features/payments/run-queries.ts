import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Day } from '@philanthropy/core/calendar/day';
import type { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import type { PaymentRun, PaymentRunDetail } from '@philanthropy/core/payments/schemas';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/connect';
import { sumAmounts } from '../../db/expressions';
import { fetchPage } from '../../db/fetch-page';
import { getToday, type CallerContext, type Services } from '../../services';
import { selectUserName } from '../members/queries';
import { addBlocker, selectPaymentFacts } from './payment-facts';

/** Call it after every change to the items of `runId`, while holding the run's lock. */
export async function refreshRunTotals(transaction: Transaction, runId: string): Promise<void> {
  await sql`
    UPDATE payment_runs SET (held_count, paid_count, total_minor) = (
      SELECT count(*) FILTER (WHERE items.status = 'held'),
        count(*) FILTER (WHERE items.status = 'paid'), ${sumAmounts('grants.amount_minor')}
      FROM payment_run_items items JOIN grants ON grants.id = items.grant_id
      WHERE items.run_id = payment_runs.id AND items.status <> 'released'
    )
    WHERE id = ${runId}
  `.execute(transaction);
}

function selectRuns(db: Database) {
  return db
    .selectFrom('payment_runs')
    .selectAll('payment_runs')
    .select(selectUserName('payment_runs.created_by').$notNull().as('creator_name'));
}

export function selectRunItems(db: Database, runId: string, today: Day) {
  return selectPaymentFacts(db, today)
    .innerJoin('payment_run_items as items', 'items.grant_id', 'grants.id')
    .select(['items.status', 'items.release_reason'])
    .select(['nonprofits.registration_id', 'nonprofits.country'])
    .where('items.run_id', '=', runId)
    .orderBy('grants.sequence');
}

export async function getPaymentRun(
  context: CallerContext,
  { id }: { id: string },
): Promise<PaymentRunDetail> {
  const { db, caller } = context;
  const [run, items] = await Promise.all([
    selectRuns(db).where('payment_runs.id', '=', id).executeTakeFirstOrThrow(createNotFoundError),
    selectRunItems(db, id, getToday(context)).execute(),
  ]);
  return { ...run, items: items.map((item) => addBlocker(item, caller)) };
}

export function listPaymentRuns(
  { db }: Services,
  input: InputOf<typeof paymentEndpoints.listPaymentRuns>,
): Promise<Page<PaymentRun>> {
  let query = selectRuns(db);
  if (input.is_open !== undefined) {
    const openRunIds = db
      .selectFrom('payment_run_items')
      .select('run_id')
      .where('status', '=', 'held');
    query = query.where('payment_runs.id', input.is_open ? 'in' : 'not in', openRunIds);
  }
  return fetchPage(query, input, { direction: 'desc', keys: { 'payment_runs.number': 'integer' } });
}
