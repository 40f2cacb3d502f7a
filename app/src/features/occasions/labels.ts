import { checkOccasionOpen } from '@philanthropy/core/occasions/rules';
import type { Occasion } from '@philanthropy/core/occasions/schemas';
import type { Status } from '@/ui/status-chip';

export const FULL_CHIP: Status = { label: 'Full', tone: 'muted' };

export function isOccasionOpen(occasion: Occasion): boolean {
  return checkOccasionOpen(occasion, new Date().toISOString()) === undefined;
}

/** Undefined while the occasion is open. */
export function getClosedChip(occasion: Occasion): Status | undefined {
  if (occasion.is_cancelled) return { label: 'Cancelled', tone: 'danger' };
  return isOccasionOpen(occasion) ? undefined : { label: 'Ended', tone: 'muted' };
}

export function getStaffChip(occasion: Occasion): Status {
  const { capacity, seats_left } = occasion;
  return (
    getClosedChip(occasion) ?? { label: `${capacity - seats_left} of ${capacity}`, tone: 'muted' }
  );
}
