import { defineEndpoint, emptySchema } from '../api/endpoint';
import * as schema from '../api/schema';
import { currentUserSchema } from '../members/schemas';

export const CODE_DIGIT_COUNT = 8;
export const CODE_LIFETIME_MINUTES = 10;

export const codeSchema = schema.pattern(
  new RegExp(`^\\d{${CODE_DIGIT_COUNT}}$`),
  `Enter the ${CODE_DIGIT_COUNT} digits from the e-mail.`,
);

export const authEndpoints = {
  requestCode: defineEndpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'Send a one-time sign-in code by e-mail',
    access: 'anyone',
    input: schema.object({ email: schema.email() }),
    output: emptySchema,
  }),
  verifyCode: defineEndpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a token',
    access: 'anyone',
    input: schema.object({
      email: schema.email(),
      code: codeSchema,
      device_name: schema.optional(schema.line({ max: 100 })),
    }),
    output: schema.object({ token: schema.string(), user: currentUserSchema }),
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the token of this request',
    access: 'signed_in',
    allowsPendingSecondFactor: true,
    input: emptySchema,
    output: emptySchema,
  }),
  getCurrentUser: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    access: 'signed_in',
    allowsPendingSecondFactor: true,
    input: emptySchema,
    output: currentUserSchema,
    isStoredOffline: true,
  }),
};
