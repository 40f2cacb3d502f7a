import type { MemberEvent } from '@philanthropy/core/events/schemas';
import { DateTile } from '@/features/occasions/date-tile';
import { joinDetails, type ListRowProps } from '@/ui/list-row';
import { EVENT_KIND_LABELS, getEventChip } from './labels';

export function describeEventRow(event: MemberEvent): ListRowProps {
  return {
    leading: <DateTile instant={event.starts_at} timeZone={event.time_zone} />,
    title: event.title,
    subtitle: joinDetails(EVENT_KIND_LABELS[event.kind], event.city),
    status: getEventChip(event),
  };
}
