import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { grantAnnouncers } from './announcers';
import { cancelGrant } from './cancel-grant';
import { getGrantDetail } from './get-grant-detail';
import { listGrantQueue } from './list-grant-queue';
import { listGrants } from './queries';
import { recommendGrant } from './recommend-grant';
import { reviewGrant, withdrawApproval } from './review-grant';
import { signOffGrant } from './sign-off-grant';

export const grantsFeature: Feature = {
  routes: [
    defineRoute(grantEndpoints.recommendGrant, recommendGrant),
    defineRoute(grantEndpoints.listGrants, listGrants),
    defineRoute(grantEndpoints.getGrant, getGrantDetail),
    defineRoute(grantEndpoints.cancelGrant, cancelGrant),
    defineRoute(grantEndpoints.signOffGrant, signOffGrant),
    defineRoute(grantEndpoints.listGrantQueue, listGrantQueue),
    defineRoute(grantEndpoints.reviewGrant, reviewGrant),
    defineRoute(grantEndpoints.withdrawApproval, withdrawApproval),
  ],
  announcers: grantAnnouncers,
};
