import { createFund, createGrant } from '../../server/test/support/giving-factories';
import { createPool } from '../../server/test/support/pool-factories';
import { expect, test } from '../support/fixtures';

test('2,500.00 of a pool’s 10,000.00 shows as a share of 25.0%', async ({ app, openApp }) => {
  const pool = await createPool(app);
  const fund = await createFund(app, { balanceMinor: 2500_00 });
  const otherFund = await createFund(app, { balanceMinor: 7500_00 });
  await createGrant(app, fund, { pool_id: pool.id, amount_minor: 2500_00, status: 'paid' });
  await createGrant(app, otherFund, { pool_id: pool.id, amount_minor: 7500_00, status: 'paid' });
  const member = await openApp(fund.owner, '/favorites');

  await member.openSection('Campaigns & pools');
  await member.openRow(pool.name);

  await expect(member.getGroup('Granted in all')).toContainText('$10,000.00');
  await expect(member.getGroup('Your share')).toContainText('25.0%');
});
