import type { EventKind, MemberEvent } from '@philanthropy/core/events/schemas';
import type { RsvpAnswer } from '@philanthropy/core/occasions/schemas';
import { FULL_CHIP, getClosedChip } from '@/features/occasions/labels';
import { joinDetails } from '@/ui/list-row';
import type { Status } from '@/ui/status-chip';

export const EVENT_KIND_LABELS: Record<EventKind, string> = {
  dinner: 'Dinner',
  summit: 'Summit',
  gathering: 'Gathering',
};

const ANSWER_CHIPS: Record<RsvpAnswer, Status> = {
  yes: { label: 'Attending', tone: 'positive' },
  waitlist: { label: 'Waitlist', tone: 'caution' },
  no: { label: 'Declined', tone: 'muted' },
};

export function getEventChip(event: MemberEvent): Status | undefined {
  const closedChip = getClosedChip(event);
  if (closedChip) return closedChip;
  if (event.my_answer) return ANSWER_CHIPS[event.my_answer];
  if (event.is_invited) return { label: 'Invited', tone: 'brass' };
  return event.seats_left === 0 ? FULL_CHIP : undefined;
}

export function describeEventKind({ kind, invite_only }: MemberEvent): string {
  return joinDetails(
    EVENT_KIND_LABELS[kind],
    invite_only ? 'By invitation' : 'Open to all members',
  );
}

export function formatEventLocation({ venue, city }: MemberEvent): string {
  return venue ? `${venue}, ${city}` : city;
}
