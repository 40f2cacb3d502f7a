import { createFieldRefusal, type Refusal } from '../api/refusal';
import type { Transition } from '../api/transition';
import type { Day } from '../calendar/day';
import type { FundFacts } from '../funds/rules';
import { checkGrantAmount, checkMinimumGrant } from '../grants/rules';
import type { Schedule, ScheduleStatus } from './schemas';

/** The status changes that the author or the owner can make. */
export const SCHEDULE_TRANSITIONS: readonly Transition<ScheduleStatus>[] = [
  { from: 'active', to: 'paused', activity: 'schedule.paused' },
  { from: 'paused', to: 'active', activity: 'schedule.resumed' },
  { from: 'active', to: 'ended', activity: 'schedule.ended' },
  { from: 'paused', to: 'ended', activity: 'schedule.ended' },
];

/** A schedule holds no money, so the available amount matters only if it starts `today`. */
export function checkNewSchedule(
  fund: FundFacts,
  schedule: Pick<Schedule, 'amount_minor' | 'frequency' | 'starts_on'>,
  today: Day,
): Refusal | undefined {
  const { amount_minor, frequency, starts_on } = schedule;
  if (starts_on > today) return checkMinimumGrant(fund.currency, amount_minor);
  if (frequency === 'once') return createFieldRefusal('starts_on', 'Choose a day after today.');
  if (starts_on < today) return createFieldRefusal('starts_on', 'Choose today or a later day.');
  return checkGrantAmount(fund, amount_minor);
}
