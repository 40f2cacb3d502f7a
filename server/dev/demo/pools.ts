import { addDays } from '@philanthropy/core/calendar/day';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { toMinor } from '@philanthropy/core/money/minor';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { getToday } from '../../src/services';
import { createGrant } from '../../test/support/giving-factories';
import { createCampaign, createPledge, createPool } from '../../test/support/pool-factories';
import type { Demo, FundKey } from './demo';
import { pickGrantTerms } from './grant-terms';

type GrantPlan = [daysAgo: number, fundKey: FundKey, cause: string, amountMinor: number];

function seedPaidGrants(
  demo: Demo,
  target: Partial<Pick<Grant, 'campaign_id' | 'pool_id'>>,
  plans: GrantPlan[],
): void {
  for (const [daysAgo, fundKey, cause, amountMinor] of plans) {
    demo.scheduleStep(daysAgo, () =>
      createGrant(demo, demo.funds[fundKey], {
        ...pickGrantTerms(demo, cause, amountMinor),
        ...target,
        status: 'paid',
      }),
    );
  }
}

async function seedFinishedCampaign(demo: Demo): Promise<void> {
  const campaign = await createCampaign(demo, {
    title: 'After the Encore',
    theme: 'Festival season',
    description:
      'While members toured, we backed the rehearsal rooms and teachers where careers like theirs begin.',
    goal_minor: toMinor(35_000_00),
  });
  const pool = await createPool(demo, {
    name: 'First Instruments',
    description: 'Instruments and lessons for children whose schools have no music teacher.',
    causes: ['arts'],
    campaign_id: campaign.id,
    target_minor: toMinor(35_000_00),
  });
  await createPledge(demo.funds.musician, pool, 24_000_00);
  await createPledge(demo.funds.owner, pool, 15_000_00);
  seedPaidGrants(demo, { pool_id: pool.id }, [
    [400, 'musician', 'arts', 24_000_00],
    [380, 'owner', 'arts', 12_500_00],
  ]);
  demo.scheduleStep(330, () => demo.staff.call(poolEndpoints.closePool, { id: pool.id }));
}

async function seedRunningCampaign(demo: Demo): Promise<void> {
  const campaign = await createCampaign(demo, {
    title: 'Level Ground',
    theme: 'A year of women’s sport',
    description:
      'More people than ever will watch women compete this year. We want the girls who are watching to find a pitch, a coach and a team when they go looking.',
    ends_on: addDays(getToday(demo), 300),
    goal_minor: toMinor(80_000_00),
  });
  const pool = await createPool(demo, {
    name: 'Coaches for Girls',
    description:
      'Girls stay in sport when a woman coaches them. This pool trains and pays coaches in the places where there are fewest.',
    causes: ['sport', 'equality', 'education'],
    campaign_id: campaign.id,
    target_minor: toMinor(30_000_00),
  });
  await createPledge(demo.funds.owner, pool, 10_000_00);
  await createPledge(demo.funds.musician, pool, 8000_00);
  await createPledge(demo.funds.director, pool, 6000_00);
  seedPaidGrants(demo, { pool_id: pool.id }, [
    [95, 'musician', 'sport', 4000_00],
    [70, 'owner', 'sport', 2500_00],
    [40, 'director', 'sport', 3500_00],
  ]);
  seedPaidGrants(demo, { campaign_id: campaign.id }, [
    [60, 'brand', 'sport', 9000_00],
    [21, 'musician', 'education', 15_000_00],
  ]);
}

async function seedSterlingPool(demo: Demo): Promise<void> {
  const pool = await createPool(demo, {
    name: 'Clean Rivers',
    description: 'Testing and restoring the rivers below textile towns.',
    causes: ['environment', 'food-and-water'],
    currency: 'GBP',
    target_minor: toMinor(60_000_00),
  });
  await createPledge(demo.funds.brand, pool, 30_000_00);
  seedPaidGrants(demo, { pool_id: pool.id }, [[110, 'brand', 'environment', 18_000_00]]);
}

async function seedUpcomingCampaign(demo: Demo): Promise<void> {
  const campaign = await createCampaign(demo, {
    title: 'Off Stage',
    theme: 'Awards season',
    description:
      'For one season, we turn some of the attention towards young people’s mental health.',
    starts_on: addDays(getToday(demo), 30),
    ends_on: addDays(getToday(demo), 120),
    goal_minor: toMinor(120_000_00),
  });
  await createPool(demo, {
    name: 'Someone to Talk To',
    description: 'Counsellors and night-time helplines for young performers and athletes.',
    causes: ['mental-health'],
    campaign_id: campaign.id,
    target_minor: toMinor(80_000_00),
  });
}

export function seedPools(demo: Demo): void {
  demo.scheduleStep(420, () => seedFinishedCampaign(demo));
  demo.scheduleStep(150, () => seedSterlingPool(demo));
  demo.scheduleStep(120, () => seedRunningCampaign(demo));
  demo.scheduleStep(6, () => seedUpcomingCampaign(demo));
}
