import { homeEndpoints } from '@philanthropy/core/home/endpoints';
import { convertMajorToMinor } from '@philanthropy/core/money/currencies';
import type { OwnedFund } from '../../test/support/giving-factories';
import type { Demo } from './demo';

function setGoal({ id, owner, currency }: OwnedFund, goalMajor: number): Promise<unknown> {
  const amount_minor = convertMajorToMinor(goalMajor, currency);
  return owner.call(homeEndpoints.setGoal, { id, amount_minor });
}

export function seedGoals(demo: Demo): void {
  demo.scheduleStep(400, () => setGoal(demo.funds.owner, 200_000));
  demo.scheduleStep(200, () => setGoal(demo.funds.brand, 75_000));
}
