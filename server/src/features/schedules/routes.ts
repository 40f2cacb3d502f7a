import { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { scheduleAnnouncers } from './announcers';
import { createSchedule } from './create-schedule';
import { schedulePersonalData } from './personal-data';
import { listOccurrences, listSchedules, readSchedule } from './read-schedules';
import { runDueSchedulesJob } from './run-due-schedules';
import { setScheduleStatus } from './set-schedule-status';

export const schedulesFeature: Feature = {
  routes: [
    defineRoute(scheduleEndpoints.createSchedule, createSchedule),
    defineRoute(scheduleEndpoints.listSchedules, listSchedules),
    defineRoute(scheduleEndpoints.getSchedule, readSchedule),
    defineRoute(scheduleEndpoints.listOccurrences, listOccurrences),
    defineRoute(scheduleEndpoints.setScheduleStatus, setScheduleStatus),
  ],
  jobs: [runDueSchedulesJob],
  announcers: scheduleAnnouncers,
  personalData: schedulePersonalData,
};
