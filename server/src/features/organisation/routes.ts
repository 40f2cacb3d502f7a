import { organisationEndpoints } from '@philanthropy/core/organisation/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { announceSettingChange } from './announce-change';
import { getOrganisation } from './queries';
import { updateOrganisation } from './update-organisation';

export const organisationFeature: Feature = {
  routes: [
    defineRoute(organisationEndpoints.getOrganisation, ({ db }) => getOrganisation(db)),
    defineRoute(organisationEndpoints.updateOrganisation, updateOrganisation),
  ],
  announcers: { 'organisation.updated': announceSettingChange },
};
