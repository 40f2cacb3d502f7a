import { emailChangeEndpoints } from '@philanthropy/core/auth/email-change-endpoints';
import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { getCurrentUser } from '../members/queries';
import { confirmEmailChange, requestEmailChange } from './change-email';
import { deleteExpiredRowsJob } from './delete-expired-rows';
import { sessionPersonalData } from './personal-data';
import { requestCode } from './request-code';
import { endSession } from './sessions';
import { verifyCode } from './verify-code';

export const authFeature: Feature = {
  routes: [
    defineRoute(authEndpoints.requestCode, requestCode),
    defineRoute(authEndpoints.verifyCode, verifyCode),
    defineRoute(authEndpoints.signOut, endSession),
    defineRoute(authEndpoints.getCurrentUser, (context) => getCurrentUser(context, context.caller)),
    defineRoute(emailChangeEndpoints.requestEmailChange, requestEmailChange),
    defineRoute(emailChangeEndpoints.confirmEmailChange, confirmEmailChange),
  ],
  jobs: [deleteExpiredRowsJob],
  personalData: sessionPersonalData,
};
