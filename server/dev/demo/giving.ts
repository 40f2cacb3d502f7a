import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { convertMajorToMinor } from '@philanthropy/core/money/currencies';
import {
  createContribution,
  createGrant,
  readFund,
  type OwnedFund,
} from '../../test/support/giving-factories';
import { HISTORY_DAYS, type Demo } from './demo';
import { PROGRAMMES } from './programmes';

const GRANT_AMOUNTS_MAJOR = [1500, 2500, 4000, 5000, 7500, 10_000, 12_500, 18_000, 30_000];

export async function recommendGrant(
  demo: Demo,
  fund: OwnedFund,
  recommender = fund.owner,
): Promise<Grant> {
  const { random } = demo;
  const { focus_causes } = await readFund(fund);
  const programme = random.pickItem(
    PROGRAMMES.filter(({ causes }) => focus_causes.includes(causes[0])),
  );
  const nonprofit = random.pickItem(
    demo.recipients.filter(({ causes }) => causes[0] === programme.causes[0]),
  );
  return createGrant(demo, fund, {
    recommender,
    nonprofit_id: nonprofit.id,
    amount_minor: convertMajorToMinor(random.pickItem(GRANT_AMOUNTS_MAJOR), fund.currency),
    purpose: random.pickItem(programme.purposes),
    restriction: random.pickItem(['project', 'project', 'general'] as const),
    recognition: ['sport', 'education'].includes(programme.causes[0]) ? 'fund' : undefined,
  });
}

export function approveGrant(demo: Demo, { id }: Grant): Promise<Grant> {
  return demo.staff.call(grantEndpoints.reviewGrant, { id, status: 'approved' });
}

function seedPaidGrant(demo: Demo, fund: OwnedFund, daysAgo: number): void {
  demo.scheduleStep(daysAgo, async () => {
    const grant = await recommendGrant(demo, fund);
    demo.scheduleStep(daysAgo - 2, () => approveGrant(demo, grant));
    demo.scheduleStep(daysAgo - 5, async () => {
      demo.paidGrants.push(
        await demo.people.secondStaff.call(grantEndpoints.reviewGrant, {
          id: grant.id,
          status: 'paid',
        }),
      );
    });
  });
}

function seedHistory(
  demo: Demo,
  fund: OwnedFund,
  halfYearlyGiftMajor: number,
  grantIntervalDays: number,
): void {
  for (let daysAgo = HISTORY_DAYS; daysAgo > 30; daysAgo -= 175) {
    const giftMajor = halfYearlyGiftMajor + demo.random.drawInteger(0, 8) * 5000;
    demo.scheduleStep(daysAgo, () =>
      createContribution(demo, fund, convertMajorToMinor(giftMajor, fund.currency)),
    );
  }
  for (let daysAgo = 30; daysAgo < HISTORY_DAYS - 10; daysAgo += grantIntervalDays) {
    seedPaidGrant(demo, fund, daysAgo + demo.random.drawInteger(0, 9));
  }
}

/** Recent grants in every status, so that History and the staff queues have something to show. */
function seedRecentGrants(demo: Demo): void {
  const { funds, people } = demo;
  for (const daysAgo of [5, 7, 10]) seedPaidGrant(demo, funds.owner, daysAgo);

  demo.scheduleStep(45, async () => {
    const { id } = await recommendGrant(demo, funds.owner);
    const decline_reason =
      'This would pay for a table at a gala, which counts as a personal benefit.';
    await demo.staff.call(grantEndpoints.reviewGrant, { id, status: 'declined', decline_reason });
  });
  demo.scheduleStep(26, async () => {
    const { id } = await recommendGrant(demo, funds.owner);
    await people.owner.call(grantEndpoints.cancelGrant, { id });
  });
  demo.scheduleStep(4, async () => approveGrant(demo, await recommendGrant(demo, funds.owner)));
  demo.scheduleStep(4, async () => approveGrant(demo, await recommendGrant(demo, funds.brand)));
  demo.scheduleStep(2, () => recommendGrant(demo, funds.musician));
  demo.scheduleStep(1, () => recommendGrant(demo, funds.owner, people.recommendDelegate));
}

export function seedGiving(demo: Demo): void {
  seedHistory(demo, demo.funds.owner, 200_000, 22);
  seedHistory(demo, demo.funds.musician, 90_000, 70);
  seedHistory(demo, demo.funds.brand, 120_000, 55);
  seedHistory(demo, demo.funds.director, 70_000, 95);
  seedRecentGrants(demo);
}
