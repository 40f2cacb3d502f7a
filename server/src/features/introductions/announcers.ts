import type { Announcement, Announcer, Announcers } from '../../activity/announcer';

function createPartyAnnouncer(texts: Pick<Announcement, 'title' | 'body'>): Announcer {
  return async ({ db }, activity) => {
    const introduction = await db
      .selectFrom('introductions')
      .selectAll()
      .where('id', '=', activity.subject_id)
      .executeTakeFirst();
    if (!introduction) return [];
    return [
      {
        ...texts,
        recipientIds: [introduction.from_id, introduction.to_id],
        category: 'community',
        path: `/community?tab=introductions&id=${introduction.id}`,
      },
    ];
  };
}

export const introductionAnnouncers: Announcers = {
  'introduction.proposed': createPartyAnnouncer({
    title: 'We’d like to introduce you to someone',
    body: 'The advisory team has suggested an introduction. Your name is shared only if you both accept.',
  }),
  'introduction.accepted': createPartyAnnouncer({
    title: 'You’ve been introduced',
    body: 'You both accepted. Their name and e-mail address are in the app.',
  }),
};
