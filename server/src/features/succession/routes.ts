import { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { successionAnnouncers } from './announcers';
import { handOverFund } from './hand-over-fund';
import { successionPersonalData } from './personal-data';
import { getSuccession, nameSuccessor, removeSuccessor } from './successor';

export const successionFeature: Feature = {
  routes: [
    defineRoute(successionEndpoints.getSuccession, getSuccession),
    defineRoute(successionEndpoints.nameSuccessor, nameSuccessor),
    defineRoute(successionEndpoints.removeSuccessor, removeSuccessor),
    defineRoute(successionEndpoints.handOverFund, handOverFund),
  ],
  announcers: successionAnnouncers,
  personalData: successionPersonalData,
};
