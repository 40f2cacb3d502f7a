import type { GrantStatus } from '@philanthropy/core/grants/lifecycle';
import type { Grant, Recognition, Restriction } from '@philanthropy/core/grants/schemas';
import { formatLocalDay } from '@/platform/locale';
import type { AmountFormatter } from '@/ui/amount';
import type { ListRowProps } from '@/ui/list-row';
import type { Status } from '@/ui/status-chip';

export const GRANT_STATUS_CHIPS: Record<GrantStatus, Status> = {
  awaiting_owner: { label: 'Awaiting owner', tone: 'brass' },
  submitted: { label: 'Submitted', tone: 'caution' },
  approved: { label: 'Approved', tone: 'accent' },
  paid: { label: 'Paid', tone: 'positive' },
  declined: { label: 'Declined', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
};

export const RESTRICTION_LABELS: Record<Restriction, string> = {
  general: 'General support',
  project: 'A specific project',
};

export const RECOGNITION_LABELS: Record<Recognition, string> = {
  anonymous: 'Anonymous',
  fund: 'Fund’s name only',
  named: 'Owner and fund named',
};

export function describeGrantRow(grant: Grant, formatAmount: AmountFormatter): ListRowProps {
  return {
    title: grant.nonprofit_name,
    subtitle: formatLocalDay(grant.paid_on ?? grant.submitted_on),
    value: formatAmount(grant.amount_minor, grant.currency),
    status: GRANT_STATUS_CHIPS[grant.status],
  };
}
