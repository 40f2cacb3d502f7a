import { defineEndpoint, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { COMMUNITY_ACCESS } from '../community/endpoints';

export const MAX_NOTE_LENGTH = 1000;

const introductionFields = {
  id: schema.uuid(),
  note: schema.string(),
  created_at: schema.timestamp(),
};

/** What one of the two people sees. The other's name and address are null until both accept. */
const myIntroductionSchema = schema.object({
  ...introductionFields,
  status: schema.oneOf(['proposed', 'accepted', 'closed']),
  has_my_consent: schema.boolean(),
  other_sector: schema.string(),
  other_region: schema.string(),
  other_name: schema.nullable(schema.string()),
  other_email: schema.nullable(schema.string()),
});
export type MyIntroduction = schema.Infer<typeof myIntroductionSchema>;

const introductionSchema = schema.object({
  ...introductionFields,
  status: schema.oneOf(['proposed', 'accepted', 'declined']),
  from_id: schema.uuid(),
  from_name: schema.string(),
  to_id: schema.uuid(),
  to_name: schema.string(),
  consenting_ids: schema.array(schema.uuid()),
});
export type Introduction = schema.Infer<typeof introductionSchema>;

export const introductionEndpoints = {
  listMyIntroductions: defineEndpoint({
    method: 'GET',
    path: '/introductions',
    summary: 'List the introductions of the caller, latest first',
    ...COMMUNITY_ACCESS,
    input: schema.object(pageFields),
    output: createPageSchema(myIntroductionSchema),
  }),
  getMyIntroduction: defineEndpoint({
    method: 'GET',
    path: '/introductions/{id}',
    summary: 'Read an introduction of the caller',
    ...COMMUNITY_ACCESS,
    input: idSchema,
    output: myIntroductionSchema,
  }),
  acceptIntroduction: defineEndpoint({
    method: 'POST',
    path: '/introductions/{id}/accept',
    summary: 'Consent to an introduction. Names are shared once both have',
    ...COMMUNITY_ACCESS,
    input: idSchema,
    output: myIntroductionSchema,
  }),
  declineIntroduction: defineEndpoint({
    method: 'POST',
    path: '/introductions/{id}/decline',
    summary: 'Decline an introduction, which then shows to both as closed',
    ...COMMUNITY_ACCESS,
    input: idSchema,
    output: myIntroductionSchema,
  }),
  proposeIntroduction: defineEndpoint({
    method: 'POST',
    path: '/introductions',
    summary: 'Propose an introduction between two members',
    access: 'staff',
    flag: 'community',
    status: 201,
    input: schema.object({
      from_id: schema.uuid(),
      to_id: schema.uuid(),
      note: schema.text({ max: MAX_NOTE_LENGTH }),
    }),
    output: introductionSchema,
  }),
  withdrawIntroduction: defineEndpoint({
    method: 'POST',
    path: '/introductions/{id}/withdraw',
    summary: 'Close an introduction that is still proposed',
    access: 'staff',
    input: idSchema,
    output: introductionSchema,
  }),
  listIntroductions: defineEndpoint({
    method: 'GET',
    path: '/moderation/introductions',
    summary: 'List all introductions, latest first',
    access: 'staff_read',
    input: schema.object(pageFields),
    output: createPageSchema(introductionSchema),
  }),
  getIntroduction: defineEndpoint({
    method: 'GET',
    path: '/moderation/introductions/{id}',
    summary: 'Read any introduction',
    access: 'staff_read',
    input: idSchema,
    output: introductionSchema,
  }),
};
