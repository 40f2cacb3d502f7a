import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { AFFIRMATION } from '@philanthropy/core/grants/recognition';
import { expect, test } from 'vitest';
import { createMember } from '../support/account-factories';
import { createFund, createGrant } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

async function createNamedFund() {
  const owner = await createMember(app, { display_name: 'Ada Obi' });
  return createFund(app, { owner, name: 'Harmattan Fund', balanceMinor: 1000_00 });
}

test('a grant is anonymous by default', async () => {
  expect(await createGrant(app, await createNamedFund())).toMatchObject({
    recognition: 'anonymous',
    credited_as: null,
  });
});

test.each([
  [undefined, 'Harmattan Fund'],
  ['anonymous', null],
  ['named', 'Ada Obi, through Harmattan Fund'],
])('with the default "fund", recognition %s credits %s', async (recognition, expected) => {
  const fund = await createNamedFund();
  await fund.owner.call(fundEndpoints.updateFund, { id: fund.id, default_recognition: 'fund' });

  expect((await createGrant(app, fund, { recognition })).credited_as).toBe(expected);
});

test('editing the fund does not change how an earlier grant is credited', async () => {
  const fund = await createNamedFund();
  const { id } = await createGrant(app, fund, { recognition: 'fund' });

  await fund.owner.call(fundEndpoints.updateFund, {
    id: fund.id,
    name: 'The Ada Obi Fund',
    default_recognition: 'named',
  });

  expect((await fund.owner.call(grantEndpoints.getGrant, { id })).credited_as).toBe(
    'Harmattan Fund',
  );
});

test('a grant records who affirmed what', async () => {
  const { id } = await createGrant(app, await createNamedFund());

  expect((await app.staff.call(grantEndpoints.getGrant, { id })).origin).toMatchObject({
    recommender_name: 'Ada Obi',
    affirmation: AFFIRMATION,
  });
});
