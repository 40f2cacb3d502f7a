import { hasFundRole, type FundAccess, type FundRecordKind } from '@philanthropy/core/api/access';
import {
  createFieldRefusal,
  createNotFoundError,
  RefusalError,
} from '@philanthropy/core/api/refusal';
import { pickDefaultFund } from '@philanthropy/core/funds/rules';
import type { Database } from '../db/connect';
import { getFundRole, type Caller } from '../services';

const TABLES_BY_RECORD_KIND = {
  grant: 'grants',
  contribution: 'contributions',
  delegate: 'fund_access',
  schedule: 'grant_schedules',
} as const satisfies Record<Exclude<FundRecordKind, 'fund'>, string>;

export interface FundInput {
  id?: string;
  fund_id?: string;
}

export function getDefaultFundId(caller: Caller): string {
  const fund = pickDefaultFund(caller.funds);
  if (fund) return fund.id;
  if (caller.funds.length === 0) throw createNotFoundError();
  throw new RefusalError(createFieldRefusal('fund_id', 'Choose one of your funds.'));
}

async function resolveFundId(
  db: Database,
  caller: Caller,
  { fundOf }: FundAccess,
  input: FundInput,
): Promise<string> {
  if (!fundOf) return input.fund_id ?? getDefaultFundId(caller);
  if (!input.id) throw new Error(`An endpoint with fundOf "${fundOf}" needs an id in its input`);
  if (fundOf === 'fund') return input.id;

  const record = await db
    .selectFrom(TABLES_BY_RECORD_KIND[fundOf])
    .select('fund_id')
    .where('id', '=', input.id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return record.fund_id;
}

/** False for an unknown fund, and for a grant that its owner has not signed off. */
async function isVisibleToStaff(
  db: Database,
  { fundOf }: FundAccess,
  { id }: FundInput,
  fundId: string,
): Promise<boolean> {
  const query =
    fundOf === 'grant' && id
      ? db
          .selectFrom('grants')
          .select('id')
          .where('id', '=', id)
          .where('is_hidden_from_staff', '=', false)
      : db.selectFrom('funds').select('id').where('id', '=', fundId);
  return (await query.executeTakeFirst()) !== undefined;
}

/** Returns the ID of the fund that the request is about. Someone else's fund is `not_found`. */
export async function authorizeFund(
  db: Database,
  caller: Caller,
  access: FundAccess,
  input: FundInput,
): Promise<string> {
  const fundId = await resolveFundId(db, caller, access, input);
  const isStaffRead = access.allowsStaff && caller.role !== 'member';
  if (isStaffRead && (await isVisibleToStaff(db, access, input, fundId))) return fundId;

  const role = getFundRole(caller, fundId);
  if (role === null) throw createNotFoundError();
  if (!hasFundRole(role, access.fundRole)) throw new RefusalError({ error: 'forbidden' });
  return fundId;
}
