import type { Refusal } from '../api/refusal';
import type { Day } from '../calendar/day';

interface CampaignDays {
  starts_on: Day;
  ends_on: Day;
}

export type CampaignPhase = 'upcoming' | 'running' | 'ended';

export function getCampaignPhase({ starts_on, ends_on }: CampaignDays, today: Day): CampaignPhase {
  if (today < starts_on) return 'upcoming';
  return today > ends_on ? 'ended' : 'running';
}

export function checkCampaignAcceptsGrants(
  campaign: CampaignDays,
  today: Day,
): Refusal | undefined {
  return getCampaignPhase(campaign, today) === 'ended' ? { error: 'campaign_ended' } : undefined;
}
