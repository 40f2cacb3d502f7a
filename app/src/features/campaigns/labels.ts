import type { Day } from '@philanthropy/core/calendar/day';
import { getCampaignPhase, type CampaignPhase } from '@philanthropy/core/campaigns/rules';
import type { Campaign } from '@philanthropy/core/campaigns/schemas';
import type { Status } from '@/ui/status-chip';

const PHASE_CHIPS: Record<CampaignPhase, Status> = {
  upcoming: { label: 'Upcoming', tone: 'brass' },
  running: { label: 'Running', tone: 'positive' },
  ended: { label: 'Ended', tone: 'muted' },
};

export function getCampaignChip(campaign: Campaign, today: Day): Status {
  return PHASE_CHIPS[getCampaignPhase(campaign, today)];
}
