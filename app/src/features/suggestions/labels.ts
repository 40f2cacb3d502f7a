import type { SuggestionStatus } from '@philanthropy/core/suggestions/schemas';
import type { Status } from '@/ui/status-chip';

export const SUGGESTION_STATUS_CHIPS: Record<SuggestionStatus, Status> = {
  pending: { label: 'Being vetted', tone: 'caution' },
  eligible: { label: 'Eligible', tone: 'positive' },
  not_eligible: { label: 'Not eligible', tone: 'muted' },
};
