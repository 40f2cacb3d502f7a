import { vettingEndpoints } from '@philanthropy/core/vetting/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { listExpiringNonprofits, listVettings } from './queries';
import { vetNonprofits } from './vet-nonprofits';

export const vettingFeature: Feature = {
  routes: [
    defineRoute(vettingEndpoints.vetNonprofits, vetNonprofits),
    defineRoute(vettingEndpoints.listVettings, listVettings),
    defineRoute(vettingEndpoints.listExpiringNonprofits, listExpiringNonprofits),
  ],
};
