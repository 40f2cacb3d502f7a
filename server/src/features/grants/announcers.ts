import { formatAmount } from '@philanthropy/core/money/format-amount';
import type { Announcer, Announcers } from '../../activity/announcer';
import { appendReason } from '../../activity/append-reason';
import { getActivityFund } from '../funds/get-activity-fund';
import { getUser } from '../members/queries';
import { getGrant } from './queries';

interface GrantMessage {
  title: string;
  /** Completes "The grant of $500.00 from FUND to NONPROFIT ...". */
  predicate: string;
  /** Only for the steps that members take, since members see no staff names. */
  shouldNameActor?: boolean;
  isForOwnerOnly?: boolean;
}

function createGrantAnnouncer({
  title,
  predicate,
  shouldNameActor,
  isForOwnerOnly,
}: GrantMessage): Announcer {
  return async ({ db }, activity) => {
    const { name, owner_id, recipientIds } = await getActivityFund(db, activity);
    const grant = await getGrant(db, String(activity.subject_id));
    const actor = shouldNameActor && activity.actor_id && (await getUser(db, activity.actor_id));

    const amount = formatAmount(grant.amount_minor, grant.currency);
    const attribution = actor ? ` by ${actor.display_name}` : '';
    const sentence = `The grant of ${amount} from ${name} to ${grant.nonprofit_name} ${predicate}${attribution}.`;
    return [
      {
        recipientIds: isForOwnerOnly ? [owner_id] : recipientIds,
        category: 'grants',
        title,
        body: appendReason(sentence, activity),
        path: `/fund?id=${grant.id}`,
        isActorNamed: shouldNameActor,
      },
    ];
  };
}

export const grantAnnouncers: Announcers = {
  'grant.approval_withdrawn': createGrantAnnouncer({
    title: 'A grant is back in review',
    predicate: 'had its approval withdrawn, and is back in review',
  }),
  'grant.approved': createGrantAnnouncer({
    title: 'A grant was approved',
    predicate: 'was approved',
  }),
  'grant.cancelled': createGrantAnnouncer({
    title: 'A grant was cancelled',
    predicate: 'was cancelled',
    shouldNameActor: true,
  }),
  'grant.closing_entered': createGrantAnnouncer({
    title: 'A closing grant was entered',
    predicate: 'was entered by the advisory team, so that the fund can close',
  }),
  'grant.declined': createGrantAnnouncer({
    title: 'A grant was declined',
    predicate: 'was declined',
  }),
  'grant.paid': createGrantAnnouncer({ title: 'A grant was paid', predicate: 'has been paid' }),
  'grant.sign_off_cancelled': createGrantAnnouncer({
    title: 'A grant won’t go ahead',
    predicate: 'was cancelled before sign-off',
    shouldNameActor: true,
  }),
  'grant.sign_off_requested': createGrantAnnouncer({
    title: 'A grant needs your sign-off',
    predicate: 'needs your sign-off. It was recommended',
    shouldNameActor: true,
    isForOwnerOnly: true,
  }),
  'grant.signed_off': createGrantAnnouncer({
    title: 'A grant was signed off',
    predicate: 'has the owner’s sign-off, and is now with the advisory team',
  }),
  'grant.submitted': createGrantAnnouncer({
    title: 'A grant was recommended',
    predicate: 'was recommended',
    shouldNameActor: true,
  }),
};
