import type { Grant } from '@philanthropy/core/grants/schemas';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import type { Account, StaffedServer } from '../../test/support/account-factories';
import type { OwnedFund } from '../../test/support/giving-factories';
import type { Random } from './random';

export const HISTORY_DAYS = 3 * 365;

export type PersonKey =
  | 'owner'
  | 'recommendDelegate'
  | 'viewDelegate'
  | 'newMember'
  | 'secondStaff'
  | 'musician'
  | 'brand'
  | 'director'
  | 'smallFundOwner'
  | 'emptyFundOwner';

/** By the key of the fund's owner. */
export type FundKey =
  'owner' | 'musician' | 'brand' | 'director' | 'smallFundOwner' | 'emptyFundOwner';

/** What a seeder works with. Seeders schedule steps, and all steps then run in time order. */
export interface Demo extends StaffedServer {
  people: Record<PersonKey, Account>;
  funds: Record<FundKey, OwnedFund>;
  /** The nonprofits that are eligible throughout the history. */
  recipients: Nonprofit[];
  /** The grants that have been paid so far. */
  paidGrants: Grant[];
  random: Random;
  /** Runs `step` with the clock set `daysAgo` days back. A step can schedule later steps. */
  scheduleStep(daysAgo: number, step: () => Promise<unknown>): void;
}
