import { addDays } from '@philanthropy/core/calendar/day';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import { getToday } from '../../src/services';
import { createSchedule, runDueSchedules } from '../../test/support/schedule-factories';
import type { Demo } from './demo';
import { pickGrantTerms } from './grant-terms';

async function payDueGrant(demo: Demo, scheduleId: string): Promise<void> {
  await runDueSchedules(demo);
  const { items } = await demo.people.owner.call(scheduleEndpoints.listOccurrences, {
    id: scheduleId,
  });
  const id = String(items[0]?.grant_id);
  await demo.staff.call(grantEndpoints.reviewGrant, { id, status: 'approved' });
  await demo.staff.call(grantEndpoints.reviewGrant, { id, status: 'paid' });
}

export function seedSchedules(demo: Demo): void {
  demo.scheduleStep(80, async () => {
    const { id } = await createSchedule(demo, demo.funds.owner, {
      ...pickGrantTerms(demo, 'education', 1000_00),
      recognition: 'fund',
      starts_on: getToday(demo),
    });
    // 31 days apart, so that exactly one monthly grant is due at each step.
    for (const daysAgo of [80, 49, 18]) demo.scheduleStep(daysAgo, () => payDueGrant(demo, id));
  });
  demo.scheduleStep(15, () =>
    createSchedule(demo, demo.funds.owner, {
      ...pickGrantTerms(demo, 'sport', 10_000_00),
      recognition: 'named',
      dedication: 'In memory of Coach Adaeze, who lent me my first boots',
      frequency: 'yearly',
      starts_on: addDays(getToday(demo), 75),
    }),
  );
}
