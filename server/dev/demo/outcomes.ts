import { addDays } from '@philanthropy/core/calendar/day';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { convertMajorToMinor } from '@philanthropy/core/money/currencies';
import { outcomeEndpoints } from '@philanthropy/core/outcomes/endpoints';
import type { OutcomeContent } from '@philanthropy/core/outcomes/schemas';
import { getToday } from '../../src/services';
import { HISTORY_DAYS, type Demo } from './demo';
import { OUTCOME_TEXTS } from './outcome-texts';

const REPORTING_DELAY_DAYS = 75;
const RECORDING_INTERVAL_DAYS = 12;
/** One grant in this many is left without an outcome. */
const UNREPORTED_GRANT_INTERVAL = 12;

export function composeOutcome(grant: Grant): OutcomeContent | undefined {
  const text = OUTCOME_TEXTS[grant.purpose];
  if (!text) return undefined;
  const [summary, metric_label, majorUnitsPerCount] = text;
  const unitCostMinor = convertMajorToMinor(majorUnitsPerCount, grant.currency);
  return { summary, metric_label, metric_value: Math.ceil(grant.amount_minor / unitCostMinor) };
}

export function seedOutcomes(demo: Demo): void {
  const reportedGrantIds = new Set<string>();

  async function recordDueOutcomes(): Promise<void> {
    const reported_on = getToday(demo);
    const cutoffDay = addDays(reported_on, -REPORTING_DELAY_DAYS);
    const dueGrants = demo.paidGrants
      .filter((_, index) => (index + 1) % UNREPORTED_GRANT_INTERVAL !== 0)
      .filter((grant) => grant.submitted_on <= cutoffDay && !reportedGrantIds.has(grant.id));

    for (const grant of dueGrants) {
      reportedGrantIds.add(grant.id);
      const content = composeOutcome(grant);
      if (!content) continue;
      await demo.staff.call(outcomeEndpoints.recordOutcome, {
        id: grant.id,
        ...content,
        reported_on,
      });
    }
  }

  for (let daysAgo = 1; daysAgo < HISTORY_DAYS; daysAgo += RECORDING_INTERVAL_DAYS) {
    demo.scheduleStep(daysAgo, recordDueOutcomes);
  }
}
