import { expect, test } from 'vitest';
import { setUpOutsideClient } from './outside-client';

const { staff, createOwner, buildGrant, payGrant } = await setUpOutsideClient();

async function createPool(): Promise<string> {
  return (
    await staff.create('POST /pools', { name: 'Choirs', currency: 'USD', target_minor: 20_000_00 })
  ).id;
}

test('contribute 1,000, pledge 600 and submit 400 to the pool: 400 stays available', async () => {
  const [owner, id] = [await createOwner(), await createPool()];
  await owner.create('POST /pools/{id}/pledges', { id, amount_minor: 600_00 });
  await owner.create('POST /grants', buildGrant(400_00, { pool_id: id }));

  expect((await owner.call('GET /fund')).available_minor).toBe(400_00);
  expect((await owner.call('GET /pools')).items[0]).toMatchObject({
    my_pledged_minor: 600_00,
    my_share_percent: null,
  });
});

test.each(['DELETE /pools/{id}/pledges', 'POST /pools/{id}/close'])(
  'grant 500 and then pledge 300: 200 is available, and 500 after %s',
  async (key) => {
    const [owner, id] = [await createOwner(), await createPool()];
    await owner.create('POST /grants', buildGrant(500_00, { pool_id: id }));
    await owner.create('POST /pools/{id}/pledges', { id, amount_minor: 300_00 });

    expect((await owner.call('GET /fund')).available_minor).toBe(200_00);
    await (key.endsWith('/close') ? staff : owner).call(key, { id });
    expect((await owner.call('GET /fund')).available_minor).toBe(500_00);
  },
);

test('115 of 10,000 paid in a pool is a share of 1.2 percent', async () => {
  const [owner, otherOwner, id] = [
    await createOwner(),
    await createOwner(9885_00),
    await createPool(),
  ];
  await payGrant(await owner.create('POST /grants', buildGrant(115_00, { pool_id: id })));
  await payGrant(await otherOwner.create('POST /grants', buildGrant(9885_00, { pool_id: id })));

  expect(await owner.call('GET /pools/{id}', { id, fund_id: owner.fundId })).toMatchObject({
    paid_minor: 10_000_00,
    my_paid_minor: 115_00,
    my_share_percent: 1.2,
  });
});

test('contribute 1,000, pay 600 and reverse: the balance is -600', async () => {
  const owner = await createOwner();
  await payGrant(await owner.create('POST /grants', buildGrant(600_00)));
  await staff.create('POST /contributions/{id}/reversal', {
    id: owner.contributionId,
    reason: 'Bounced',
  });

  expect((await owner.call('GET /fund')).balance_minor).toBe(-600_00);
});

test('500 paid in Q1 and returned in Q2 shows in each quarter', async () => {
  const owner = await createOwner();
  const { id } = await payGrant(
    await owner.create('POST /grants', buildGrant(500_00)),
    '2024-03-31',
  );
  await staff.create('POST /grants/{id}/returns', {
    id,
    amount_minor: 500_00,
    returned_on: '2024-04-01',
    reason: 'Unspent',
  });

  expect(await owner.call('GET /reports', { year: 2024, quarter: 1 })).toMatchObject({
    total_minor: 500_00,
    returned_minor: 0,
  });
  expect(await owner.call('GET /reports', { year: 2024, quarter: 2 })).toMatchObject({
    total_minor: 0,
    returned_minor: 500_00,
  });
});
