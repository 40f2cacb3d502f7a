import type { Frequency, Schedule, ScheduleStatus } from '@philanthropy/core/schedules/schemas';
import { formatLocalDay } from '@/platform/locale';
import type { AmountFormatter } from '@/ui/amount';
import { joinDetails, type ListRowProps } from '@/ui/list-row';
import type { Status } from '@/ui/status-chip';

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  once: 'Once, on a later day',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
};

export const SCHEDULE_STATUS_CHIPS: Record<ScheduleStatus, Status> = {
  active: { label: 'Active', tone: 'positive' },
  paused: { label: 'Paused', tone: 'caution' },
  ended: { label: 'Ended', tone: 'muted' },
};

/** Null unless the schedule is active. */
export function formatNextDueDay({ status, next_due_on }: Schedule): string | null {
  return status === 'active' && next_due_on ? formatLocalDay(next_due_on) : null;
}

export function formatFrequency({ frequency }: Schedule): string {
  return frequency === 'once' ? 'Once' : FREQUENCY_LABELS[frequency];
}

export function describeScheduleRow(
  schedule: Schedule,
  formatAmount: AmountFormatter,
): ListRowProps {
  const nextDueDay = formatNextDueDay(schedule);
  return {
    title: schedule.nonprofit_name,
    subtitle: joinDetails(formatFrequency(schedule), nextDueDay && `Due ${nextDueDay}`),
    value: formatAmount(schedule.amount_minor, schedule.currency),
    status: SCHEDULE_STATUS_CHIPS[schedule.status],
  };
}
