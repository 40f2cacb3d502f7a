import { formatAmount } from '@philanthropy/core/money/format-amount';
import type { Announcer, Announcers } from '../../../activity/announcer';
import { getGrant } from '../../grants/queries';
import { getUser } from '../../members/queries';
import { appendReason } from './append-reason';
import { getActivityFund } from './get-activity-fund';

interface GrantMessage {
  title: string;
  /** Completes "The grant of $500.00 from FUND to NONPROFIT ...". */
  predicate: string;
  /** Only for the steps that members take, since members see no staff names. */
  shouldNameActor?: boolean;
}

export function createGrantAnnouncer({
  title,
  predicate,
  shouldNameActor,
}: GrantMessage): Announcer {
  return async ({ db }, activity) => {
    const { name, recipientIds } = await getActivityFund(db, activity);
    const grant = await getGrant(db, String(activity.subject_id));
    const actor = shouldNameActor && activity.actor_id && (await getUser(db, activity.actor_id));

    const amount = formatAmount(grant.amount_minor, grant.currency);
    const attribution = actor ? ` by ${actor.display_name}` : '';
    const sentence = `The grant of ${amount} from ${name} to ${grant.nonprofit_name} ${predicate}${attribution}.`;
    const body = appendReason(sentence, activity);
    return [{ recipientIds, category: 'grants', title, body, path: `/fund?id=${grant.id}` }];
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
  'grant.declined': createGrantAnnouncer({
    title: 'A grant was declined',
    predicate: 'was declined',
  }),
  'grant.paid': createGrantAnnouncer({ title: 'A grant was paid', predicate: 'has been paid' }),
  'grant.submitted': createGrantAnnouncer({
    title: 'A grant was recommended',
    predicate: 'was recommended',
    shouldNameActor: true,
  }),
};
