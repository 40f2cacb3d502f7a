import { shortlistEndpoints } from '@philanthropy/core/shortlist/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { removeShortlistEntry, saveShortlistEntry } from './edit-shortlist';
import { listShortlist } from './list-shortlist';
import { shortlistPersonalData } from './personal-data';

export const shortlistFeature: Feature = {
  routes: [
    defineRoute(shortlistEndpoints.listShortlist, listShortlist),
    defineRoute(shortlistEndpoints.saveShortlistEntry, saveShortlistEntry),
    defineRoute(shortlistEndpoints.removeShortlistEntry, removeShortlistEntry),
  ],
  personalData: shortlistPersonalData,
};
