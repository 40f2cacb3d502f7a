import type { ActivityKind } from '@philanthropy/core/activity/activity-kinds';
import type { NotificationCategory } from '@philanthropy/core/notifications/categories';
import type { Selectable } from 'kysely';
import type { DB } from '../db/tables';
import type { Services } from '../services';

export const ANNOUNCE_ACTIVITY_JOB_NAME = 'announce-activity';

export type Activity = Selectable<DB['activity']>;

/** One notification, delivered to each recipient's inbox, and by mail and push as they chose. */
export interface Announcement {
  recipientIds: string[];
  category: NotificationCategory;
  /** The mail subject and the push text, so it never holds a name or an amount. */
  title: string;
  /** Shown in the inbox and in the body of the mail. */
  body: string;
  /** The screen that the notification opens, such as `/fund?id=...`. */
  path: string;
  /**
   * Only people who can still read this fund see the notification. The default is the activity's
   * fund. Null is for a recipient outside it, such as an invitee.
   */
  fundId?: string | null;
  /** Sent whatever the preferences, since whoever misuses an account could switch them off first. */
  isSecurityNotice?: boolean;
  /** Neither mailed nor pushed. */
  isInboxOnly?: boolean;
  /** The body names whoever acted, so the notification is deleted with their account. */
  isActorNamed?: boolean;
  /** An address with no inbox, which gets the mail alone. */
  nonMemberEmail?: string;
}

export type Announcer = (services: Services, activity: Activity) => Promise<Announcement[]>;

export type Announcers = Partial<Record<ActivityKind, Announcer>>;
