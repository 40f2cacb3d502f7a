import { introductionEndpoints } from '@philanthropy/core/introductions/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { introductionAnnouncers } from './announcers';
import {
  acceptIntroduction,
  declineIntroduction,
  withdrawIntroduction,
} from './answer-introduction';
import { introductionPersonalData } from './personal-data';
import { proposeIntroduction } from './propose-introduction';
import {
  getIntroduction,
  getMyIntroduction,
  listIntroductions,
  listMyIntroductions,
} from './queries';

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
  announcers: introductionAnnouncers,
  personalData: introductionPersonalData,
};
