import { defineEndpoint, emptySchema } from '../api/endpoint';
import * as schema from '../api/schema';
import { currentUserSchema } from '../members/schemas';
import { codeSchema } from './endpoints';

export const emailChangeEndpoints = {
  requestEmailChange: defineEndpoint({
    method: 'POST',
    path: '/me/email/code',
    summary: 'Send a confirmation code to a new address. It answers alike for every address',
    access: 'member',
    input: schema.object({ email: schema.email() }),
    output: emptySchema,
  }),
  confirmEmailChange: defineEndpoint({
    method: 'PUT',
    path: '/me/email',
    summary: 'Change the address of the caller, tell the old one and end the other sessions',
    access: 'member',
    input: schema.object({ email: schema.email(), code: codeSchema }),
    output: currentUserSchema,
  }),
};
