import { defineEndpoint, emptySchema } from '../api/endpoint';
import * as schema from '../api/schema';

export const AUTHENTICATOR_CODE_PATTERN = /^\d{6}$/;

/** A code from the authenticator, or a recovery code. */
const anyCodeSchema = schema.object({ code: schema.line({ max: 40 }) });
const recoveryCodesSchema = schema.object({ recovery_codes: schema.array(schema.string()) });

const enrolmentSchema = schema.object({
  /** In base 32, for typing into an authenticator. */
  secret: schema.string(),
  otpauth_uri: schema.string(),
  qr_code_svg: schema.string(),
});
export type Enrolment = schema.Infer<typeof enrolmentSchema>;

export const secondFactorEndpoints = {
  getSecondFactor: defineEndpoint({
    method: 'GET',
    path: '/second-factor',
    summary: 'Read whether the caller has and needs a second factor',
    access: 'signed_in',
    allowsPendingSecondFactor: true,
    input: emptySchema,
    output: schema.object({
      is_enrolled: schema.boolean(),
      is_required: schema.boolean(),
      recovery_code_count: schema.integer(),
    }),
  }),
  startEnrolment: defineEndpoint({
    method: 'POST',
    path: '/second-factor/enrolment',
    summary: 'Create the secret for an authenticator. It replaces an unconfirmed one',
    access: 'signed_in',
    allowsPendingSecondFactor: true,
    input: emptySchema,
    output: enrolmentSchema,
  }),
  confirmEnrolment: defineEndpoint({
    method: 'POST',
    path: '/second-factor/enrolment/confirm',
    summary: 'Turn the second factor on with a first code, and receive the recovery codes',
    access: 'signed_in',
    allowsPendingSecondFactor: true,
    input: schema.object({
      code: schema.pattern(
        AUTHENTICATOR_CODE_PATTERN,
        'Enter the 6 digits from your authenticator app.',
      ),
    }),
    output: recoveryCodesSchema,
  }),
  verifySecondFactor: defineEndpoint({
    method: 'POST',
    path: '/second-factor/verify',
    summary: 'Complete a sign-in with an authenticator code or a recovery code',
    access: 'signed_in',
    allowsPendingSecondFactor: true,
    input: anyCodeSchema,
    output: emptySchema,
  }),
  renewRecoveryCodes: defineEndpoint({
    method: 'POST',
    path: '/second-factor/recovery-codes',
    summary: 'Replace all recovery codes',
    access: 'signed_in',
    input: anyCodeSchema,
    output: recoveryCodesSchema,
  }),
  removeSecondFactor: defineEndpoint({
    method: 'POST',
    path: '/second-factor/remove',
    summary:
      'Remove the second factor and end the other sessions. Where it is required, enrolment follows',
    access: 'signed_in',
    input: anyCodeSchema,
    output: emptySchema,
  }),
};
