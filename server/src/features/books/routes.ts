import { bookEndpoints } from '@philanthropy/core/books/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { export360Giving } from './export-360giving';
import { getOverview } from './get-overview';
import { listFlaggedFunds } from './list-flagged-funds';

export const booksFeature: Feature = {
  routes: [
    defineRoute(bookEndpoints.getOverview, getOverview),
    defineRoute(bookEndpoints.listFlaggedFunds, listFlaggedFunds),
    defineRoute(bookEndpoints.export360Giving, export360Giving),
  ],
};
