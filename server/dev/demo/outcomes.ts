import { randomUUID } from 'node:crypto';
import { addDays } from '@philanthropy/core/calendar/day';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { convertMajorToMinor } from '@philanthropy/core/money/currencies';
import { outcomeRequestEndpoints } from '@philanthropy/core/outcome-requests/endpoints';
import { outcomeEndpoints } from '@philanthropy/core/outcomes/endpoints';
import type { OutcomeContent } from '@philanthropy/core/outcomes/schemas';
import { sql } from 'kysely';
import { getToday } from '../../src/services';
import { createApiClient } from '../../test/support/api-client';
import { HISTORY_DAYS, type Demo } from './demo';
import { OUTCOME_TEXTS } from './outcome-texts';

const REPORTING_DELAY_DAYS = 75;
const RECORDING_INTERVAL_DAYS = 12;
/** Grants of this age get no outcome, so that their requests are overdue. */
const OVERDUE_AGE_DAYS = { min: 200, max: 235 };
const UNREVIEWED_REPORT_COUNT = 2;

function composeOutcome(grant: Grant): OutcomeContent {
  const text = OUTCOME_TEXTS[grant.purpose];
  if (!text) return { summary: 'The work was finished on time, and the grant was spent in full.' };
  const [summary, metric_label, majorUnitsPerCount] = text;
  const unitCostMinor = convertMajorToMinor(majorUnitsPerCount, grant.currency);
  return { summary, metric_label, metric_value: Math.ceil(grant.amount_minor / unitCostMinor) };
}

/** No mail is delivered during seeding, so this gives the request a known token first. */
async function submitReport(demo: Demo, grant: Grant): Promise<void> {
  const token = randomUUID();
  await demo.db
    .updateTable('outcome_requests')
    .set({ token_hash: demo.cipher.hashText(token) })
    .where('grant_id', '=', grant.id)
    .execute();
  await createApiClient(demo.server).call(outcomeRequestEndpoints.submitOutcomeReport, {
    token,
    ...composeOutcome(grant),
  });
}

/** Nonprofits report on grants for general support themselves, and staff record the rest. */
async function addOutcome(demo: Demo, grant: Grant): Promise<void> {
  const input = { id: grant.id, ...composeOutcome(grant) };
  if (grant.restriction === 'general') {
    await submitReport(demo, grant);
    await demo.staff.call(outcomeRequestEndpoints.publishOutcomeReport, input);
  } else {
    await demo.staff.call(outcomeEndpoints.recordOutcome, {
      ...input,
      reported_on: getToday(demo),
    });
  }
}

export function seedOutcomes(demo: Demo): void {
  const handledGrantIds = new Set<string>();
  const lastPurposeByFundId = new Map<string, string>();
  const listUnhandledGrants = (): Grant[] =>
    demo.paidGrants.filter((grant) => !handledGrantIds.has(grant.id));

  for (let daysAgo = 1; daysAgo < HISTORY_DAYS; daysAgo += RECORDING_INTERVAL_DAYS) {
    const grantAgeDays = daysAgo + REPORTING_DELAY_DAYS;
    const isLeftOverdue =
      grantAgeDays >= OVERDUE_AGE_DAYS.min && grantAgeDays <= OVERDUE_AGE_DAYS.max;
    demo.scheduleStep(daysAgo, async () => {
      const cutoffDay = addDays(getToday(demo), -REPORTING_DELAY_DAYS);
      for (const grant of listUnhandledGrants().filter(
        ({ submitted_on }) => submitted_on <= cutoffDay,
      )) {
        handledGrantIds.add(grant.id);
        // One purpose has one text, which would appear twice in a row in the fund's feed.
        if (isLeftOverdue || lastPurposeByFundId.get(grant.fund_id) === grant.purpose) continue;
        lastPurposeByFundId.set(grant.fund_id, grant.purpose);
        await addOutcome(demo, grant);
      }
    });
  }

  demo.scheduleStep(0, async () => {
    for (const grant of listUnhandledGrants().slice(0, UNREVIEWED_REPORT_COUNT))
      await submitReport(demo, grant);
    // The seed discards its mail. Replacing the tokens makes the queued jobs skip their PDFs.
    await demo.db
      .updateTable('outcome_requests')
      .set({ token_hash: sql`gen_random_uuid()` })
      .execute();
  });
}
