import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Position } from '@philanthropy/core/funds/position';
import type { FundStatus } from '@philanthropy/core/funds/schemas';
import type { Recognition } from '@philanthropy/core/grants/schemas';
import type { Minor } from '@philanthropy/core/money/minor';
import { sql } from 'kysely';
import type { Transaction } from '../db/connect';
import { prepareQuery, type Placeholders } from '../db/prepare-query';
import type { LedgerAccount } from '../db/tables';

/** Every way in which money can move: the account that it leaves, and the one that it enters. */
const MOVEMENTS = {
  receiveContribution: ['outside', 'available'],
  reverseContribution: ['available', 'outside'],
  reserveGrant: ['available', 'reserved'],
  releaseGrant: ['reserved', 'available'],
  approveGrant: ['reserved', 'approved'],
  withdrawApproval: ['approved', 'reserved'],
  payGrant: ['approved', 'paid'],
  importPaidGrant: ['available', 'paid'],
  returnPayment: ['paid', 'available'],
  makePledge: ['available', 'pledged'],
  releasePledge: ['pledged', 'available'],
  drawPledge: ['pledged', 'reserved'],
  restorePledge: ['reserved', 'pledged'],
} as const satisfies Record<string, readonly [LedgerAccount, LedgerAccount]>;

export type MovementKind = keyof typeof MOVEMENTS;

export interface MoneyRecord {
  id: string;
  amount_minor: Minor;
}

/** A fund as it stood when it was locked. Money moves only through this handle. */
export interface LockedFund extends Position {
  id: string;
  owner_id: string;
  currency: string;
  status: FundStatus;
  default_recognition: Recognition;
  sign_off_above_minor: Minor | null;
  /** Appends one movement for each record. A trigger updates the fund's position. */
  moveMoney(kind: MovementKind, records: readonly MoneyRecord[]): Promise<void>;
}

const lockFundRow = prepareQuery(
  (db, { fundId }: Placeholders<{ fundId: string }>) =>
    db
      .selectFrom('funds')
      .select([
        'id',
        'owner_id',
        'currency',
        'status',
        'default_recognition',
        'sign_off_above_minor',
      ])
      .select([
        'available_minor',
        'pledged_minor',
        'reserved_minor',
        'approved_minor',
        'paid_minor',
      ])
      .where('id', '=', fundId)
      .forNoKeyUpdate(),
  { isCombinable: true },
);

type Movements = {
  fundId: string;
  fromAccount: LedgerAccount;
  toAccount: LedgerAccount;
  recordIds: string[];
  amounts: Minor[];
};

const insertMovements = prepareQuery(
  (db, { fundId, fromAccount, toAccount, recordIds, amounts }: Placeholders<Movements>) =>
    db
      .insertInto('ledger_movements')
      .columns(['fund_id', 'from_account', 'to_account', 'record_id', 'amount_minor'])
      .expression(
        sql`SELECT ${fundId}, ${fromAccount}, ${toAccount}, * FROM unnest(${recordIds}::uuid[], ${amounts}::bigint[])`,
      ),
  { isCombinable: true },
);

/**
 * Serializes all money writes of a fund until `transaction` ends. The position is on the locked
 * row, so at READ COMMITTED it is the latest one. FOR UPDATE would deadlock with foreign keys.
 */
export async function lockFund(transaction: Transaction, fundId: string): Promise<LockedFund> {
  const [fund] = await lockFundRow(transaction, { fundId });
  if (!fund) throw createNotFoundError();

  return {
    ...fund,
    async moveMoney(kind, records) {
      const [fromAccount, toAccount] = MOVEMENTS[kind];
      const recordIds = records.map((record) => record.id);
      const amounts = records.map((record) => record.amount_minor);
      await insertMovements(transaction, { fundId, fromAccount, toAccount, recordIds, amounts });
    },
  };
}

/** Locks in ID order, so that two transactions over the same funds cannot deadlock. */
export async function lockFunds(
  transaction: Transaction,
  records: readonly { fund_id: string }[],
): Promise<void> {
  const fundIds = [...new Set(records.map((record) => record.fund_id))].sort();
  for (const fundId of fundIds) await lockFund(transaction, fundId);
}
