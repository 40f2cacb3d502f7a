import type { Day } from '@philanthropy/core/calendar/day';
import {
  isRequestOverdue,
  type OutcomeRequestStatus,
} from '@philanthropy/core/outcome-requests/lifecycle';
import type { OutcomeRequest } from '@philanthropy/core/outcome-requests/schemas';
import type { Status } from '@/ui/status-chip';

const STATUS_CHIPS: Record<OutcomeRequestStatus, Status> = {
  awaiting: { label: 'Requested', tone: 'muted' },
  waived: { label: 'No longer expected', tone: 'muted' },
  submitted: { label: 'To review', tone: 'caution' },
  published: { label: 'Published', tone: 'positive' },
  discarded: { label: 'Discarded', tone: 'muted' },
};

export function getRequestChip(request: OutcomeRequest, today: Day): Status {
  return isRequestOverdue(request, today)
    ? { label: 'Overdue', tone: 'danger' }
    : STATUS_CHIPS[request.status];
}
