import { staffAccountEndpoints } from '@philanthropy/core/staff-accounts/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { addStaff } from './add-staff';
import { staffAnnouncers } from './announcers';
import { listStaffAndAuditors } from './queries';
import { removeStaff } from './remove-staff';

export const staffAccountsFeature: Feature = {
  routes: [
    defineRoute(staffAccountEndpoints.listStaff, listStaffAndAuditors),
    defineRoute(staffAccountEndpoints.addStaff, addStaff),
    defineRoute(staffAccountEndpoints.removeStaff, removeStaff),
  ],
  announcers: staffAnnouncers,
};
