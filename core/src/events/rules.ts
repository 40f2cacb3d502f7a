import type { MemberEvent } from './schemas';

/** Staff can read every event, but they too need an invitation to answer an invite-only one. */
export function canAnswerEvent(event: Pick<MemberEvent, 'invite_only' | 'is_invited'>): boolean {
  return !event.invite_only || event.is_invited;
}
