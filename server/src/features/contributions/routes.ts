import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { listContributions } from './queries';
import { recordContribution } from './record-contribution';

export const contributionsFeature: Feature = {
  routes: [
    defineRoute(contributionEndpoints.recordContribution, recordContribution),
    defineRoute(contributionEndpoints.listContributions, listContributions),
  ],
};
