import type { Page, PageInput } from '@philanthropy/core/api/page';
import type { User } from '@philanthropy/core/members/schemas';
import { staffAccountEndpoints } from '@philanthropy/core/staff-accounts/endpoints';
import { fetchPage } from '../../db/fetch-page';
import { defineRoute } from '../../http/route';
import type { Services } from '../../services';
import type { Feature } from '../feature';
import { addStaff } from '../members/add-staff';
import { staffAnnouncers } from './announcers';
import { removeStaff } from './remove-staff';

function listStaff({ db }: Services, input: PageInput): Promise<Page<User>> {
  const query = db.selectFrom('users').selectAll().where('role', '<>', 'member');
  return fetchPage(query, input, { direction: 'asc', keys: { sequence: 'integer' } });
}

export const staffAccountsFeature: Feature = {
  routes: [
    defineRoute(staffAccountEndpoints.listStaff, listStaff),
    defineRoute(staffAccountEndpoints.addStaff, addStaff),
    defineRoute(staffAccountEndpoints.removeStaff, removeStaff),
  ],
  announcers: staffAnnouncers,
};
