/** Wording that the screens and the notifications share. */
import type { EndReason, SkipReason } from './schemas';

export const SKIP_SENTENCES: Record<SkipReason, string> = {
  insufficient_available: 'The fund didn’t have enough available.',
  nonprofit_not_eligible: 'The nonprofit wasn’t eligible for grants.',
  fund_not_active: 'The fund wasn’t active.',
};

export const END_SENTENCES: Record<EndReason, string> = {
  completed: 'Its day has passed.',
  ended_by_member: 'It was ended by its author or the fund’s owner.',
  access_lost: 'The person who set it up can no longer recommend grants from this fund.',
  fund_closed: 'The fund was closed.',
};
