import { defineEndpoint, fundIdField, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { grantInputFields } from '../grants/schemas';
import { FREQUENCIES, occurrenceSchema, SCHEDULE_STATUSES, scheduleSchema } from './schemas';

export const scheduleEndpoints = {
  createSchedule: defineEndpoint({
    method: 'POST',
    path: '/schedules',
    summary: 'Schedule a grant for a later day, or a recurring one',
    access: { fundRole: 'recommend' },
    status: 201,
    isIdempotent: true,
    input: schema.object({
      ...fundIdField,
      ...grantInputFields,
      frequency: schema.oneOf(FREQUENCIES),
      starts_on: schema.day(),
    }),
    output: scheduleSchema,
  }),
  listSchedules: defineEndpoint({
    method: 'GET',
    path: '/schedules',
    summary: 'List the schedules of a fund, newest first',
    access: { fundRole: 'view' },
    input: schema.object({
      ...fundIdField,
      has_ended: schema.optional(schema.boolean()),
      ...pageFields,
    }),
    output: createPageSchema(scheduleSchema),
    isStoredOffline: true,
  }),
  getSchedule: defineEndpoint({
    method: 'GET',
    path: '/schedules/{id}',
    summary: 'Read a schedule',
    access: { fundRole: 'view', fundOf: 'schedule' },
    input: idSchema,
    output: scheduleSchema,
    isStoredOffline: true,
  }),
  listOccurrences: defineEndpoint({
    method: 'GET',
    path: '/schedules/{id}/occurrences',
    summary: 'List the past due days of a schedule with the result of each, latest first',
    access: { fundRole: 'view', fundOf: 'schedule' },
    input: schema.object({ id: schema.uuid(), ...pageFields }),
    output: createPageSchema(occurrenceSchema),
  }),
  setScheduleStatus: defineEndpoint({
    method: 'PUT',
    path: '/schedules/{id}/status',
    summary: 'Pause, resume or end a schedule, as its author or the owner',
    access: { fundRole: 'recommend', fundOf: 'schedule' },
    input: schema.object({ id: schema.uuid(), status: schema.oneOf(SCHEDULE_STATUSES) }),
    output: scheduleSchema,
  }),
};
