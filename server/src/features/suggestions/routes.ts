import { suggestionEndpoints } from '@philanthropy/core/suggestions/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature, PersonalData } from '../feature';
import { announceSuggestionResult } from './announce-result';
import { findSimilarNonprofits } from './find-duplicates';
import { mergeSuggestions } from './merge-suggestions';
import { listMySuggestions, listNonprofitSuggestions, listSuggestionQueue } from './queries';
import { suggestNonprofit } from './suggest-nonprofit';

const personalData: PersonalData = {
  async exportData(db, userId) {
    return {
      nonprofit_suggestions: await db
        .selectFrom('nonprofit_suggestions')
        .select(['name', 'website', 'note', 'status', 'created_at'])
        .where('user_id', '=', userId)
        .orderBy('sequence')
        .execute(),
    };
  },
  async eraseData(transaction, { caller }) {
    await transaction
      .deleteFrom('nonprofit_suggestions')
      .where('user_id', '=', caller.id)
      .execute();
  },
};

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
  personalData,
};
