import { workshopEndpoints } from '@philanthropy/core/workshops/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { getWorkshop, listWorkshops } from './queries';
import { cancelRegistration, createRegistration } from './registrations';
import { createWorkshop, updateWorkshop } from './save-workshop';

export const workshopsFeature: Feature = {
  routes: [
    defineRoute(workshopEndpoints.listWorkshops, listWorkshops),
    defineRoute(workshopEndpoints.getWorkshop, getWorkshop),
    defineRoute(workshopEndpoints.createRegistration, createRegistration),
    defineRoute(workshopEndpoints.cancelRegistration, cancelRegistration),
    defineRoute(workshopEndpoints.createWorkshop, createWorkshop),
    defineRoute(workshopEndpoints.updateWorkshop, updateWorkshop),
  ],
};
