import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import type { Day } from '@philanthropy/core/calendar/day';
import { checkCampaignAcceptsGrants } from '@philanthropy/core/campaigns/rules';
import type { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { buildDonorCredit } from '@philanthropy/core/grants/recognition';
import {
  checkGrantAmount,
  checkGrantParties,
  needsOwnerSignOff,
} from '@philanthropy/core/grants/rules';
import type { Grant, Recognition } from '@philanthropy/core/grants/schemas';
import { toMinor } from '@philanthropy/core/money/minor';
import { checkPoolAcceptsFund } from '@philanthropy/core/pools/rules';
import type { Insertable } from 'kysely';
import { recordActivity } from '../../activity/record-activity';
import { awaitTogether } from '../../db/combine-queries';
import type { Transaction } from '../../db/connect';
import { prepareQuery, type Placeholders } from '../../db/prepare-query';
import type { DB } from '../../db/tables';
import { lockFund } from '../../ledger/lock-fund';
import { getNow, getToday, type Services } from '../../services';
import { getRecipientFacts } from '../nonprofits/queries';
import { lockPool } from '../pools/lock-pool';
import { findOpenPledge } from '../pools/pledge-queries';
import { reserveGrantMoney } from './move-grant-money';
import { pickCause } from './pick-cause';
import { GRANT_COLUMNS } from './queries';

export interface NewGrant extends InputOf<typeof grantEndpoints.recommendGrant> {
  id: string;
  fund_id: string;
  recommended_by: string;
  affirmation: string;
}

const insertGrant = prepareQuery(
  (db, row: Placeholders<Insertable<DB['grants']>>) =>
    db.insertInto('grants').values(row).returning(GRANT_COLUMNS),
  { isCombinable: true },
);

async function enforceCampaignAcceptsGrants(
  transaction: Transaction,
  campaignId: string,
  today: Day,
): Promise<void> {
  const campaign = await transaction
    .selectFrom('campaigns')
    .select(['starts_on', 'ends_on'])
    .where('id', '=', campaignId)
    .executeTakeFirstOrThrow(createNotFoundError);
  enforceRule(checkCampaignAcceptsGrants(campaign, today));
}

async function getDonorCredit(
  transaction: Transaction,
  fundId: string,
  recognition: Recognition,
): Promise<string | null> {
  // The usual case needs no names, which saves a query under the fund's lock.
  if (recognition === 'anonymous') return null;
  const names = await transaction
    .selectFrom('funds')
    .innerJoin('users', 'users.id', 'funds.owner_id')
    .select(['funds.name', 'users.display_name as owner_name'])
    .where('funds.id', '=', fundId)
    .executeTakeFirstOrThrow();
  return buildDonorCredit(recognition, names);
}

/**
 * Checks and records a recommendation, from a member or from a schedule, and holds its amount.
 * Every refusal is thrown before the first write, so `transaction` stays usable after one.
 */
export async function submitGrant(
  transaction: Transaction,
  services: Services,
  grant: NewGrant,
  { isScheduled = false } = {},
): Promise<Grant> {
  const { amount_minor, recommended_by } = grant;
  const today = getToday(services);
  if (grant.campaign_id && !grant.pool_id) {
    await enforceCampaignAcceptsGrants(transaction, grant.campaign_id, today);
  }

  const pool = grant.pool_id ? await lockPool(transaction, grant.pool_id, 'shared') : undefined;
  const [nonprofit, fund] = await awaitTogether([
    getRecipientFacts(transaction, grant.nonprofit_id, today),
    lockFund(transaction, grant.fund_id),
  ]);
  const cause = pickCause(nonprofit.causes, grant.cause);
  if (pool) enforceRule(checkPoolAcceptsFund(pool, fund));
  const pledge = pool && (await findOpenPledge(transaction, pool.id, fund.id));
  enforceRule(checkGrantParties(fund, nonprofit));
  enforceRule(checkGrantAmount(fund, amount_minor, pledge?.unfulfilled_minor));

  const drawn_minor = toMinor(Math.min(amount_minor, pledge?.unfulfilled_minor ?? 0));
  const recognition = grant.recognition ?? fund.default_recognition;
  const needsSignOff = needsOwnerSignOff(fund, recommended_by, amount_minor);
  const row: Insertable<DB['grants']> = {
    ...grant,
    cause,
    recognition,
    credited_as: await getDonorCredit(transaction, fund.id, recognition),
    campaign_id: pool ? pool.campaign_id : grant.campaign_id,
    pledge_id: drawn_minor > 0 ? pledge?.id : null,
    drawn_minor,
    status: needsSignOff ? 'awaiting_owner' : 'submitted',
    is_hidden_from_staff: needsSignOff,
    submitted_at: getNow(services),
    submitted_on: today,
  };

  const recommenderContext = { clock: services.clock, caller: { id: recommended_by } };
  const [insertedRows] = await awaitTogether([
    insertGrant(transaction, row),
    reserveGrantMoney(fund, grant, drawn_minor),
    recordActivity(transaction, recommenderContext, {
      kind: needsSignOff ? 'grant.sign_off_requested' : 'grant.submitted',
      subjectId: grant.id,
      fundId: fund.id,
      details: { amount_minor },
      // A schedule announces its own grants.
      shouldAnnounce: needsSignOff || (!isScheduled && recommended_by !== fund.owner_id),
    }),
  ]);
  const [inserted] = insertedRows;
  if (!inserted) throw new Error(`Inserting grant ${grant.id} returned no row`);
  return { ...inserted, nonprofit_name: nonprofit.name, currency: fund.currency };
}
