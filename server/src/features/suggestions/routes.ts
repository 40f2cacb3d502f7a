import { suggestionEndpoints } from '@philanthropy/core/suggestions/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { announceSuggestionResult } from './announce-result';
import { findSimilarNonprofits } from './find-duplicates';
import { mergeSuggestions } from './merge-suggestions';
import { suggestionPersonalData } from './personal-data';
import { listMySuggestions, listNonprofitSuggestions, listSuggestionQueue } from './queries';
import { suggestNonprofit } from './suggest-nonprofit';

export const suggestionsFeature: Feature = {
  routes: [
    defineRoute(suggestionEndpoints.suggestNonprofit, suggestNonprofit),
    defineRoute(suggestionEndpoints.listMySuggestions, listMySuggestions),
    defineRoute(suggestionEndpoints.findSimilarNonprofits, findSimilarNonprofits),
    defineRoute(suggestionEndpoints.listSuggestionQueue, listSuggestionQueue),
    defineRoute(suggestionEndpoints.listNonprofitSuggestions, listNonprofitSuggestions),
    defineRoute(suggestionEndpoints.mergeSuggestions, mergeSuggestions),
  ],
  announcers: { 'suggestion.answered': announceSuggestionResult },
  personalData: suggestionPersonalData,
};
