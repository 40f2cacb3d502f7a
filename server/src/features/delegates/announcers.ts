import type { Activity, Announcer, Announcers } from '../../activity/announcer';
import { getActivityFund } from '../funds/get-activity-fund';
import { getUser } from '../members/queries';

const INVITATION_TEXT = 'A fundholder has invited you to be a delegate of their charitable fund.';
const NEWCOMER_INSTRUCTIONS =
  'Sign in to Philanthropy Membership with this e-mail address and apply. The invitation appears once your membership is approved.';

function getDelegateIds({ details }: Activity): string[] {
  return typeof details.user_id === 'string' ? [details.user_id] : [];
}

/** The text names no one, since the address may be mistyped. */
const announceInvitation: Announcer = async ({ db }, activity) => {
  const invitation = await db
    .selectFrom('fund_access')
    .leftJoin('users', (join) =>
      join
        .onRef('users.email', '=', 'fund_access.invited_email')
        .on('users.status', '=', 'approved'),
    )
    .select(['fund_access.invited_email', 'users.id as member_id'])
    .where('fund_access.id', '=', activity.subject_id)
    .executeTakeFirst();
  if (!invitation?.invited_email) return [];

  const { member_id, invited_email } = invitation;
  return [
    {
      recipientIds: member_id ? [member_id] : [],
      nonMemberEmail: member_id ? undefined : invited_email,
      fundId: null,
      category: 'account',
      title: 'You’re invited to help with a fund',
      body: member_id ? INVITATION_TEXT : `${INVITATION_TEXT} ${NEWCOMER_INSTRUCTIONS}`,
      path: '/funds',
    },
  ];
};

function createOwnerAnnouncer(title: string, predicate: string): Announcer {
  return async ({ db }, activity) => {
    const fund = await getActivityFund(db, activity);
    const delegate = await getUser(db, String(activity.actor_id));
    return [
      {
        recipientIds: [fund.owner_id],
        category: 'fund',
        title,
        body: `${delegate.display_name} ${predicate} ${fund.name}.`,
        path: '/settings?id=delegates',
        isActorNamed: true,
      },
    ];
  };
}

const announceRoleChange: Announcer = async ({ db }, activity) => {
  const { name } = await getActivityFund(db, activity);
  const body =
    activity.details.role === 'recommend'
      ? `You can now recommend grants from ${name}.`
      : `You can still view ${name}, but no longer recommend grants from it.`;
  const recipientIds = getDelegateIds(activity);
  return [
    { recipientIds, category: 'fund', title: 'Your role in a fund changed', body, path: '/' },
  ];
};

// It does not name the fund, which the recipient may no longer see.
const announceRemoval: Announcer = async (_services, activity) => [
  {
    recipientIds: getDelegateIds(activity),
    fundId: null,
    category: 'account',
    title: 'Your access to a fund has ended',
    body: 'The owner of a fund that you advised has ended your access to it.',
    path: '/funds',
  },
];

export const delegateAnnouncers: Announcers = {
  'delegate.accepted': createOwnerAnnouncer('A delegate has joined', 'accepted your invitation to'),
  'delegate.invited': announceInvitation,
  'delegate.left': createOwnerAnnouncer('A delegate has left', 'is no longer a delegate of'),
  'delegate.removed': announceRemoval,
  'delegate.role_changed': announceRoleChange,
};
