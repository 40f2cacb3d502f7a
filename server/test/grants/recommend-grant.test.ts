import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { describe, expect, test } from 'vitest';
import {
  buildGrantInput,
  createContribution,
  createDelegate,
  createFund,
  createGrant,
  createNonprofit,
  readFund,
} from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const nonprofit = await createNonprofit(app);

function recommendGrant(account, amountMinor, headers?) {
  return account.request(
    grantEndpoints.recommendGrant,
    buildGrantInput(nonprofit, amountMinor),
    headers,
  );
}

test('a submitted grant lowers the available amount and not the balance', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });

  expect(await recommendGrant(fund.owner, 400_00)).toMatchObject({
    status: 201,
    body: { status: 'submitted' },
  });
  expect(await readFund(fund)).toMatchObject({ balance_minor: 1000_00, available_minor: 600_00 });
});

test('an amount over the available amount is a 409 that states it', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });

  expect(await recommendGrant(fund.owner, 1000_01)).toMatchObject({
    status: 409,
    body: { error: 'insufficient_available', available_minor: 1000_00 },
  });
});

test.each([
  ['USD', 100_00],
  ['JPY', 100],
  ['KWD', 100_000],
])('the minimum in %s is %i minor units', async (currency, minimum) => {
  const fund = await createFund(app, { currency, balanceMinor: 1_000_000 });

  expect((await recommendGrant(fund.owner, minimum - 1)).body.error).toBe('below_minimum');
  expect((await recommendGrant(fund.owner, minimum)).status).toBe(201);
});

test('an ineligible nonprofit is refused', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const ineligible = await createNonprofit(app, { eligible: false });

  await expect(createGrant(app, fund, { nonprofit_id: ineligible.id })).rejects.toThrow(
    'nonprofit_not_eligible',
  );
});

test('a view delegate cannot recommend', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });

  expect((await recommendGrant(await createDelegate(app, fund, 'view'), 100_00)).status).toBe(403);
});

test('a grant keeps its cause when the nonprofit is edited', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const grant = await createGrant(app, fund);
  await app.staff.call(nonprofitEndpoints.updateNonprofit, {
    id: grant.nonprofit_id,
    causes: ['sport'],
  });

  expect((await fund.owner.call(grantEndpoints.getGrant, { id: grant.id })).cause).toBe(
    'education',
  );
});

test("the cause must be one of the nonprofit's", async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });

  await expect(createGrant(app, fund, { cause: 'sport' })).rejects.toThrow('"cause"');
});

test('of 8 simultaneous grants of 600 against 1,000, one passes, in each of 10 rounds', async () => {
  for (let round = 0; round < 10; round++) {
    const fund = await createFund(app, { balanceMinor: 1000_00 });
    const responses = await Promise.all(
      Array.from({ length: 8 }, () => recommendGrant(fund.owner, 600_00)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(7).fill(409)]);
    expect((await readFund(fund)).available_minor).toBe(400_00);
  }
});

describe('Idempotency-Key', () => {
  const headers = { 'idempotency-key': 'one-key-for-every-user' };

  test('simultaneous copies of a grant that takes the last money all get the same grant', async () => {
    const fund = await createFund(app, { balanceMinor: 1000_00 });
    const responses = await Promise.all(
      Array.from({ length: 6 }, () => recommendGrant(fund.owner, 1000_00, headers)),
    );

    const { items } = await fund.owner.call(grantEndpoints.listGrants);
    expect(items).toHaveLength(1);
    expect(responses.map(({ status, body }) => [status, body.id])).toEqual(
      Array(6).fill([201, items[0].id]),
    );
  });

  test('the same key with another body is a 422', async () => {
    const fund = await createFund(app, { balanceMinor: 1000_00 });
    await recommendGrant(fund.owner, 100_00, headers);

    expect(await recommendGrant(fund.owner, 200_00, headers)).toMatchObject({
      status: 422,
      body: { error: 'idempotency_mismatch' },
    });
  });

  test('a refusal is not stored', async () => {
    const fund = await createFund(app);
    await recommendGrant(fund.owner, 100_00, headers);
    await createContribution(app, fund, 100_00);

    expect((await recommendGrant(fund.owner, 100_00, headers)).status).toBe(201);
  });
});
