import type { Refusal } from '@philanthropy/core/api/refusal';
import type { PaymentRun } from '@philanthropy/core/payments/schemas';
import type { Status } from '@/ui/status-chip';

const BLOCKER_LABELS: Record<string, string> = {
  forbidden: 'You own or advise this fund',
  fund_overdrawn: 'The fund is overdrawn',
  nonprofit_not_eligible: 'The nonprofit isn’t eligible',
  second_person_required: 'You approved it, so a colleague pays it',
} satisfies Partial<Record<Refusal['error'], string>>;

export function describeBlocker(blocker: string): string {
  return BLOCKER_LABELS[blocker] ?? 'It can’t be paid now';
}

export function getRunStatus({ held_count, paid_count, download_count }: PaymentRun): Status {
  if (held_count > 0) {
    return { label: download_count > 0 ? 'To confirm' : 'To download', tone: 'caution' };
  }
  return paid_count > 0
    ? { label: 'Paid', tone: 'positive' }
    : { label: 'Released', tone: 'muted' };
}
