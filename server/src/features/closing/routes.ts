import { closingEndpoints } from '@philanthropy/core/closing/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { enterClosingGrant } from './enter-closing-grant';

export const closingFeature: Feature = {
  routes: [defineRoute(closingEndpoints.enterClosingGrant, enterClosingGrant)],
};
