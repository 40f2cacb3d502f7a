import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { contributionAnnouncers } from './announcers';
import { getContribution, getPayInDetails, listContributions } from './queries';
import { recordContribution } from './record-contribution';
import { correctContribution, reverseContribution } from './reverse-contribution';

export const contributionsFeature: Feature = {
  routes: [
    defineRoute(contributionEndpoints.recordContribution, recordContribution),
    defineRoute(contributionEndpoints.listContributions, listContributions),
    defineRoute(contributionEndpoints.getContribution, ({ db }, { id }) => getContribution(db, id)),
    defineRoute(contributionEndpoints.reverseContribution, reverseContribution),
    defineRoute(contributionEndpoints.correctContribution, correctContribution),
    defineRoute(contributionEndpoints.getPayInDetails, getPayInDetails),
  ],
  announcers: contributionAnnouncers,
};
