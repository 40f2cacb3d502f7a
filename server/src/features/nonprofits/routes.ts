import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { getNonprofit, getThemes } from './queries';
import { createNonprofit, updateNonprofit } from './save-nonprofit';
import { searchNonprofits } from './search-nonprofits';

export const nonprofitsFeature: Feature = {
  routes: [
    defineRoute(nonprofitEndpoints.searchNonprofits, searchNonprofits),
    defineRoute(nonprofitEndpoints.getNonprofit, getNonprofit),
    defineRoute(nonprofitEndpoints.getThemes, getThemes),
    defineRoute(nonprofitEndpoints.createNonprofit, createNonprofit),
    defineRoute(nonprofitEndpoints.updateNonprofit, updateNonprofit),
  ],
};
