import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { memberAnnouncers } from './announcers';
import { memberPersonalData } from './personal-data';
import { getUser, searchUsers } from './queries';
import { setUserStatus } from './set-user-status';
import { submitApplication } from './submit-application';

export const membersFeature: Feature = {
  routes: [
    defineRoute(memberEndpoints.submitApplication, submitApplication),
    defineRoute(memberEndpoints.searchUsers, searchUsers),
    defineRoute(memberEndpoints.getUser, ({ db }, { id }) => getUser(db, id)),
    defineRoute(memberEndpoints.setUserStatus, setUserStatus),
  ],
  announcers: memberAnnouncers,
  personalData: memberPersonalData,
};
