import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { vettingEndpoints } from '@philanthropy/core/vetting/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createFund, createGrant, createNonprofit } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

let nonprofit;
beforeEach(async () => {
  app.clock.setTime('2026-03-10T12:00:00Z');
  nonprofit = await createNonprofit(app, { eligible: undefined });
});

function vetNonprofits(input = {}) {
  return app.staff.request(vettingEndpoints.vetNonprofits, {
    nonprofit_ids: [nonprofit.id],
    eligible: true,
    basis: 'Register entry.',
    sanctions_checked: true,
    ...input,
  });
}

function readNonprofit({ id }) {
  return app.staff.call(nonprofitEndpoints.getNonprofit, { id });
}

async function listExpiringIds() {
  return (await app.staff.call(vettingEndpoints.listExpiringNonprofits)).items.map(({ id }) => id);
}

test('a vetting records who, when, the basis, the sanctions check and a 12-month expiry', async () => {
  await vetNonprofits();

  expect(
    (await app.staff.call(vettingEndpoints.listVettings, { id: nonprofit.id })).items,
  ).toMatchObject([
    {
      vetted_by_name: 'Sam Staff',
      vetted_on: '2026-03-10',
      basis: 'Register entry.',
      sanctions_checked: true,
      eligible_until: '2027-03-10',
    },
  ]);
});

test('setting eligible on the nonprofit counts as a vetting, and claims no sanctions check', async () => {
  await app.staff.call(nonprofitEndpoints.updateNonprofit, { id: nonprofit.id, eligible: true });

  expect(
    (await app.staff.call(vettingEndpoints.listVettings, { id: nonprofit.id })).items,
  ).toMatchObject([{ vetted_on: '2026-03-10', sanctions_checked: false }]);
});

test('a finding of eligible needs the sanctions check', async () => {
  expect((await vetNonprofits({ sanctions_checked: false })).body.fields).toHaveProperty(
    'sanctions_checked',
  );
});

test('a nonprofit is eligible through its last day, and not after it', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  await vetNonprofits({ eligible_until: '2026-04-30' });

  app.clock.setTime('2026-04-30T23:00:00Z');
  expect((await readNonprofit(nonprofit)).eligible).toBe(true);
  app.clock.setTime('2026-05-01T01:00:00Z');
  await expect(createGrant(app, fund, { nonprofit_id: nonprofit.id })).rejects.toThrow(
    'nonprofit_not_eligible',
  );
});

test('the queue shows a vetting from 30 days before it expires', async () => {
  await vetNonprofits({ eligible_until: '2026-04-10' });

  expect(await listExpiringIds()).not.toContain(nonprofit.id);
  app.clock.setTime('2026-03-11T12:00:00Z');
  expect(await listExpiringIds()).toContain(nonprofit.id);
});

test('a selection is vetted together', async () => {
  const other = await createNonprofit(app, { eligible: undefined });
  await vetNonprofits({ nonprofit_ids: [nonprofit.id, other.id] });

  expect([await readNonprofit(nonprofit), await readNonprofit(other)]).toMatchObject([
    { eligible: true },
    { eligible: true },
  ]);
});

test('a selection with an unknown nonprofit changes nothing', async () => {
  expect(
    (await vetNonprofits({ nonprofit_ids: [nonprofit.id, 'ffffffff-ffff-4fff-8fff-ffffffffffff'] }))
      .status,
  ).toBe(404);
  expect((await readNonprofit(nonprofit)).vetted_on).toBeNull();
});
