import { introductionEndpoints } from '@philanthropy/core/introductions/endpoints';
import type { Announcement, Announcer } from '../../activity/announcer';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import {
  acceptIntroduction,
  declineIntroduction,
  withdrawIntroduction,
} from './answer-introduction';
import { proposeIntroduction } from './propose-introduction';
import {
  getIntroduction,
  getMyIntroduction,
  isParty,
  listIntroductions,
  listMyIntroductions,
  selectMyIntroductions,
} from './queries';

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

export const introductionsFeature: Feature = {
  routes: [
    defineRoute(introductionEndpoints.listMyIntroductions, listMyIntroductions),
    defineRoute(introductionEndpoints.getMyIntroduction, ({ db, caller }, { id }) =>
      getMyIntroduction(db, caller.id, id),
    ),
    defineRoute(introductionEndpoints.acceptIntroduction, acceptIntroduction),
    defineRoute(introductionEndpoints.declineIntroduction, declineIntroduction),
    defineRoute(introductionEndpoints.proposeIntroduction, proposeIntroduction),
    defineRoute(introductionEndpoints.withdrawIntroduction, withdrawIntroduction),
    defineRoute(introductionEndpoints.listIntroductions, listIntroductions),
    defineRoute(introductionEndpoints.getIntroduction, ({ db }, { id }) => getIntroduction(db, id)),
  ],
  announcers: {
    'introduction.proposed': createPartyAnnouncer({
      title: 'We’d like to introduce you to someone',
      body: 'The advisory team has suggested an introduction. Your name is shared only if you both accept.',
    }),
    'introduction.accepted': createPartyAnnouncer({
      title: 'You’ve been introduced',
      body: 'You both accepted. Their name and e-mail address are in the app.',
    }),
  },
  personalData: {
    async exportData(db, userId) {
      return { introductions: await selectMyIntroductions(db, userId).execute() };
    },
    // The whole row goes, since the note describes both people.
    async eraseData(transaction, { caller }) {
      await transaction.deleteFrom('introductions').where(isParty(caller.id)).execute();
    },
  },
};
