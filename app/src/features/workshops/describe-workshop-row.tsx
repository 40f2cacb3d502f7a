import type { Workshop } from '@philanthropy/core/workshops/endpoints';
import { DateTile } from '@/features/occasions/date-tile';
import { FULL_CHIP, getClosedChip } from '@/features/occasions/labels';
import { DEVICE_LOCALE } from '@/platform/locale';
import type { ListRowProps } from '@/ui/list-row';
import type { Status } from '@/ui/status-chip';

function getRegistrationChip({ is_registered, seats_left }: Workshop): Status | undefined {
  if (is_registered) return { label: 'Registered', tone: 'positive' };
  return seats_left === 0 ? FULL_CHIP : undefined;
}

/** A workshop is joined from anywhere, so its row is in the reader's `timeZone`. */
export function describeWorkshopRow(workshop: Workshop, timeZone: string): ListRowProps {
  return {
    leading: <DateTile instant={workshop.starts_at} timeZone={timeZone} />,
    title: workshop.title,
    subtitle: new Date(workshop.starts_at).toLocaleString(DEVICE_LOCALE, {
      timeZone,
      weekday: 'short',
      hour: 'numeric',
      minute: '2-digit',
    }),
    status: getClosedChip(workshop) ?? getRegistrationChip(workshop),
  };
}
