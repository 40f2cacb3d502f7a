import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { getCurrentUser } from '../members/queries';
import { deleteExpiredRowsJob } from './delete-expired-rows';
import { requestCode } from './request-code';
import { endSession } from './sessions';
import { verifyCode } from './verify-code';

export const authFeature: Feature = {
  routes: [
    defineRoute(authEndpoints.requestCode, requestCode),
    defineRoute(authEndpoints.verifyCode, verifyCode),
    defineRoute(authEndpoints.signOut, endSession),
    defineRoute(authEndpoints.getCurrentUser, (context) => getCurrentUser(context, context.caller)),
  ],
  jobs: [deleteExpiredRowsJob],
};
