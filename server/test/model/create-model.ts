import { organisationEndpoints } from '@philanthropy/core/organisation/endpoints';
import { createRandom } from '../../dev/demo/random';
import { createMember, createStaff, type Account } from '../support/account-factories';
import { createNonprofit } from '../support/giving-factories';
import { createCampaign } from '../support/pool-factories';
import type { TestApp } from '../support/start-test-app';
import { shiftDay } from './draw-values';
import { TWO_PERSON_THRESHOLD_MAJOR, type Model } from './model';
import type { Nonprofit } from './records';

export const TIME_ZONE = 'Asia/Tokyo';

/** The run crosses a new year and the end of a campaign, and ends before any vetting expires. */
export const DAY_COUNT = 300;
const FIRST_DAY = '2024-08-01';
const CAMPAIGNS = [
  { currency: 'USD', endsOn: '2025-12-31' },
  { currency: 'JPY', endsOn: '2025-01-31' },
] as const;

const OWNER_COUNT = 5;
const NONPROFIT_COUNT = 6;

/** Returns the day. At 01:00 in TIME_ZONE, the day in UTC is still the previous one. */
export function setClockDay(app: TestApp, dayIndex: number): string {
  const day = shiftDay(FIRST_DAY, dayIndex);
  app.clock.setTime(`${day}T01:00:00+09:00`);
  return day;
}

export function createOwners(app: TestApp): Promise<Account[]> {
  return Promise.all(Array.from({ length: OWNER_COUNT }, () => createMember(app)));
}

/** Creates the people, nonprofits and campaigns. Operations create everything else. */
export async function createModel(app: TestApp, seed: number): Promise<Model> {
  const model: Model = {
    app,
    random: createRandom(seed),
    today: setClockDay(app, 0),
    staff: [app.staff, await createStaff(app)],
    delegate: await createMember(app),
    owners: await createOwners(app),
    nonprofits: [],
    campaigns: [],
    funds: [],
    contributions: [],
    grants: [],
    pools: [],
    runs: [],
    keyedWrites: [],
  };
  await app.staff.call(organisationEndpoints.updateOrganisation, {
    two_person_threshold_major: TWO_PERSON_THRESHOLD_MAJOR,
  });
  while (model.nonprofits.length < NONPROFIT_COUNT) {
    const causes: Nonprofit['causes'] = ['education', 'health'];
    const { id } = await createNonprofit(app, { causes });
    model.nonprofits.push({ id, causes, isEligible: true });
  }
  for (const { currency, endsOn } of CAMPAIGNS) {
    const { id } = await createCampaign(app, { currency, ends_on: endsOn });
    model.campaigns.push({ id, currency, endsOn });
  }
  return model;
}
