import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { toMinor } from '@philanthropy/core/money/minor';
import { createGrant } from '../../test/support/giving-factories';
import type { Demo } from './demo';
import { pickGrantTerms } from './grant-terms';

export function seedSignOff(demo: Demo): void {
  const fund = demo.funds.owner;
  // On the last day, so that the delegate's earlier grants reach staff directly.
  demo.scheduleStep(0, async () => {
    await fund.owner.call(fundEndpoints.updateFund, {
      id: fund.id,
      sign_off_above_minor: toMinor(10_000_00),
    });
    await createGrant(demo, fund, {
      ...pickGrantTerms(demo, 'health', 15_000_00),
      recommender: demo.people.recommendDelegate,
    });
  });
}
