import type { Minor } from '../money/minor';

/** Every kind of activity, with its label in the audit log. Sorted by kind. */
export const ACTIVITY_LABELS = {
  'application.approved': 'Application approved',
  'application.declined': 'Application declined',
  'application.submitted': 'Application submitted',
  'cause.created': 'Cause added',
  'contribution.recorded': 'Contribution recorded',
  'event.created': 'Event added',
  'event.invited': 'Guests invited',
  'event.updated': 'Event edited',
  'flags.updated': 'Features switched',
  'fund.activated': 'Fund activated',
  'fund.closed': 'Fund closed',
  'fund.created': 'Fund set up',
  'fund.declined': 'Fund declined',
  'fund.updated': 'Fund edited',
  'grant.approval_withdrawn': 'Grant approval withdrawn',
  'grant.approved': 'Grant approved',
  'grant.cancelled': 'Grant cancelled',
  'grant.declined': 'Grant declined',
  'grant.paid': 'Grant paid',
  'grant.submitted': 'Grant recommended',
  'member.reinstated': 'Member reinstated',
  'member.suspended': 'Member suspended',
  'nonprofit.created': 'Nonprofit added',
  'nonprofit.updated': 'Nonprofit edited',
  'occasion.cancelled': 'Event or workshop cancelled',
  'occasion.guest_removed': 'Guest removed',
  'occasion.guests_seated': 'Guests seated from the waitlist',
  'occasion.reminded': 'Guests reminded',
  'outcome.deleted': 'Outcome removed',
  'outcome.recorded': 'Outcome recorded',
  'outcome.updated': 'Outcome corrected',
  'outcome_request.discarded': 'Nonprofit’s report discarded',
  'outcome_request.sent': 'Outcome requested',
  'outcome_request.submitted': 'Nonprofit’s report received',
  'outcome_request.waived': 'Outcome request waived',
  'resource.created': 'Resource added',
  'resource.deleted': 'Resource deleted',
  'resource.published': 'Resource published',
  'resource.unpublished': 'Resource unpublished',
  'resource.updated': 'Resource edited',
  'staff.added': 'Staff member added',
  'suggestion.merged': 'Suggestion merged with a duplicate',
  'suggestion.submitted': 'Nonprofit suggested',
  'workshop.created': 'Workshop added',
  'workshop.updated': 'Workshop edited',
} as const;

export type ActivityKind = keyof typeof ACTIVITY_LABELS;

export interface ActivityDetails {
  reason?: string;
  /** In the currency of the activity's fund. */
  amount_minor?: Minor;
  [name: string]: string | number | boolean | string[] | null | undefined;
}
