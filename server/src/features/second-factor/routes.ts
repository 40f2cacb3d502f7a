import { secondFactorEndpoints } from '@philanthropy/core/second-factor/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { secondFactorAnnouncers } from './announcers';
import { confirmEnrolment, startEnrolment } from './enrolment';
import { getSecondFactor, removeSecondFactor, renewRecoveryCodes } from './manage-second-factor';
import { secondFactorPersonalData } from './personal-data';
import { verifySecondFactor } from './verify-second-factor';

export const secondFactorFeature: Feature = {
  routes: [
    defineRoute(secondFactorEndpoints.getSecondFactor, getSecondFactor),
    defineRoute(secondFactorEndpoints.startEnrolment, startEnrolment),
    defineRoute(secondFactorEndpoints.confirmEnrolment, confirmEnrolment),
    defineRoute(secondFactorEndpoints.verifySecondFactor, verifySecondFactor),
    defineRoute(secondFactorEndpoints.renewRecoveryCodes, renewRecoveryCodes),
    defineRoute(secondFactorEndpoints.removeSecondFactor, removeSecondFactor),
  ],
  personalData: secondFactorPersonalData,
  announcers: secondFactorAnnouncers,
};
