import { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { occasionAnnouncers } from './announcers';
import { getCalendarFile } from './get-calendar-file';
import { getTimeZones } from './get-time-zones';
import { exportGuests, getGuestCounts, listGuests, removeGuest } from './guest-list';
import { guestPersonalData } from './personal-data';
import { remindGuestsJob } from './remind-guests';
import { cancelOccasion } from './save-occasion';

export const occasionsFeature: Feature = {
  routes: [
    defineRoute(occasionEndpoints.getCalendarFile, getCalendarFile),
    defineRoute(occasionEndpoints.cancelOccasion, cancelOccasion),
    defineRoute(occasionEndpoints.listGuests, listGuests),
    defineRoute(occasionEndpoints.getGuestCounts, getGuestCounts),
    defineRoute(occasionEndpoints.exportGuests, exportGuests),
    defineRoute(occasionEndpoints.removeGuest, removeGuest),
    defineRoute(occasionEndpoints.getTimeZones, getTimeZones),
  ],
  jobs: [remindGuestsJob],
  announcers: occasionAnnouncers,
  personalData: guestPersonalData,
};
