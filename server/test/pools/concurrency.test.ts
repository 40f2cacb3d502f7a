import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { expect, test } from 'vitest';
import {
  buildGrantInput,
  createFund,
  createGrant,
  createNonprofit,
  readFund,
} from '../support/giving-factories';
import { createPledge, createPool } from '../support/pool-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();
const nonprofit = await createNonprofit(app);

test('a grant racing a pledge never overdraws', { repeats: 9 }, async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const { id } = await createPool(app);
  const sendGrantAndPledge = () => [
    fund.owner.request(poolEndpoints.joinPool, { id, amount_minor: 600_00 }),
    fund.owner.request(grantEndpoints.recommendGrant, buildGrantInput(nonprofit, 600_00)),
  ];

  const responses = await Promise.all([...sendGrantAndPledge(), ...sendGrantAndPledge()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  expect((await readFund(fund)).available_minor).toBe(400_00);
});

test('closing a pool under concurrent writes leaves nothing pledged', { repeats: 4 }, async () => {
  const pool = await createPool(app);
  const { id } = pool;
  const funds = await Promise.all([1, 2, 3].map(() => createFund(app, { balanceMinor: 1000_00 })));
  await Promise.all(funds.map((fund) => createPledge(fund, pool, 600_00)));
  const grantInput = { ...buildGrantInput(nonprofit, 200_00), pool_id: id };
  const grants = await Promise.all(funds.map((fund) => createGrant(app, fund, grantInput)));

  const responses = await Promise.all([
    ...funds.flatMap(({ owner }, index) => [
      owner.request(poolEndpoints.joinPool, { id, amount_minor: 100_00 }),
      owner.request(grantEndpoints.recommendGrant, grantInput),
      owner.request(grantEndpoints.cancelGrant, { id: grants[index].id }),
    ]),
    // Reading the pool first delays the close, so that it lands among the other writes.
    app.staff
      .call(poolEndpoints.getPool, { id })
      .then(() => app.staff.request(poolEndpoints.closePool, { id })),
  ]);

  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  const positions = await Promise.all(funds.map(readFund));
  expect(positions.map(({ pledged_minor }) => pledged_minor)).toEqual([0, 0, 0]);
});
