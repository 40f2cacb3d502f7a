import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import { checkDayOrder } from '@philanthropy/core/calendar/check-day-order';
import type { Day } from '@philanthropy/core/calendar/day';
import { sumMinor, toMinor, type Minor } from '@philanthropy/core/money/minor';
import type { StatementInput } from '@philanthropy/core/statements/endpoints';
import { sql } from 'kysely';
import type { Transaction } from '../../db/connect';
import { sumAmounts } from '../../db/expressions';
import { GRANT_REFERENCE, RECEIPT_NUMBER } from '../../db/references';
import type { FundContext } from '../../services';

export const LINE_LABELS = {
  contribution: 'Contribution',
  reversal: 'Contribution reversed',
  grant: 'Grant paid',
  return: 'Payment returned',
};

interface BankMovement {
  kind: keyof typeof LINE_LABELS;
  day: Day;
  /** The receipt number of a contribution, or the reference of a grant. */
  reference: string;
  /** The donor or the recipient. */
  party_name: string;
  /** Negative for money that left the fund. */
  amount_minor: Minor;
}

export interface StatementLine extends BankMovement {
  balance_minor: Minor;
}

export interface Statement {
  fund: { name: string; reference: string; currency: string; approved_minor: Minor };
  opening_minor: Minor;
  lines: StatementLine[];
  closing_minor: Minor;
}

/** Within a day, contributions come before grants, and a reversal or return follows its record. */
interface SortColumns {
  sort_group: number;
  sequence: number;
  sort_step: number;
}

/** Read from the records, since the ledger's movements carry no bank dates. */
function selectBankMovements(transaction: Transaction, fundId: string) {
  const movements = sql<BankMovement & SortColumns>`(
    SELECT 'contribution' AS kind, received_on AS day, ${RECEIPT_NUMBER} AS reference,
      donor_name AS party_name, amount_minor, 0 AS sort_group, sequence, 0 AS sort_step
    FROM contributions WHERE fund_id = ${fundId}
    UNION ALL
    SELECT 'reversal', reversed_on, ${RECEIPT_NUMBER}, donor_name, -reversals.amount_minor, 0, sequence, 1
    FROM contribution_reversals reversals JOIN contributions ON contributions.id = contribution_id
    WHERE reversals.fund_id = ${fundId}
    UNION ALL
    SELECT 'grant', history_on, ${GRANT_REFERENCE}, nonprofits.name, -amount_minor, 1, grants.sequence, 0
    FROM grants LEFT JOIN nonprofits ON nonprofits.id = nonprofit_id
    WHERE grants.fund_id = ${fundId} AND grants.status = 'paid'
    UNION ALL
    SELECT 'return', returned_on, ${GRANT_REFERENCE}, nonprofits.name, returns.amount_minor, 1,
      grants.sequence, returns.sequence
    FROM grant_returns returns
    JOIN grants ON grants.id = grant_id JOIN nonprofits ON nonprofits.id = nonprofit_id
    WHERE returns.fund_id = ${fundId}
  )`;
  return transaction.selectFrom(movements.as('movements'));
}

async function buildStatement(
  transaction: Transaction,
  fundId: string,
  { starts_on, ends_on }: StatementInput,
): Promise<Statement> {
  const fund = await transaction
    .selectFrom('funds')
    .select(['name', 'reference', 'currency', 'balance_minor', 'approved_minor'])
    .where('id', '=', fundId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const movementsSinceStart = selectBankMovements(transaction, fundId).where(
    'day',
    '>=',
    starts_on,
  );

  // Worked back from today's position, so that history before starts_on is never read.
  const { change } = await movementsSinceStart
    .select(sumAmounts('amount_minor').as('change'))
    .executeTakeFirstOrThrow();
  const opening_minor = toMinor(fund.balance_minor + fund.approved_minor - change);

  const movements = await movementsSinceStart
    .select(['kind', 'day', 'reference', 'party_name', 'amount_minor'])
    .where('day', '<=', ends_on)
    .orderBy(sql`day, sort_group, sequence, sort_step`)
    .execute();
  let balance_minor = opening_minor;
  const lines = movements.map((movement) => {
    balance_minor = sumMinor([balance_minor, movement.amount_minor]);
    return { ...movement, balance_minor };
  });
  return { fund, opening_minor, lines, closing_minor: balance_minor };
}

/** The money that entered and left the bank for a fund, by bank date, from one snapshot. */
export function readStatement(
  { db, fundId }: FundContext,
  input: StatementInput,
): Promise<Statement> {
  enforceRule(checkDayOrder(input));
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((transaction) => buildStatement(transaction, fundId, input));
}
