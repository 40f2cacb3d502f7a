import { closingEndpoints } from '@philanthropy/core/closing/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { createStatusAnnouncer } from '../notifications/announcers/fund-announcers';
import { createGrantAnnouncer } from '../notifications/announcers/grant-announcers';
import { enterClosingGrant } from './enter-closing-grant';

export const closingFeature: Feature = {
  routes: [defineRoute(closingEndpoints.enterClosingGrant, enterClosingGrant)],
  announcers: {
    'fund.reopened': createStatusAnnouncer(
      'Your fund is open again',
      'was reopened, because its records changed after it closed.',
    ),
    'grant.closing_entered': createGrantAnnouncer({
      title: 'A closing grant was entered',
      predicate: 'was entered by the advisory team, so that the fund can close',
    }),
  },
};
