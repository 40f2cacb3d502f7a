import { settingsEndpoints } from '@philanthropy/core/settings/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { listSessions, revokeOtherSessions, revokeSession } from './signed-in-devices';
import { updateProfile } from './update-profile';

export const settingsFeature: Feature = {
  routes: [
    defineRoute(settingsEndpoints.updateProfile, updateProfile),
    defineRoute(settingsEndpoints.listSessions, listSessions),
    defineRoute(settingsEndpoints.revokeSession, revokeSession),
    defineRoute(settingsEndpoints.revokeOtherSessions, revokeOtherSessions),
  ],
};
