import { defineEndpoint, emptySchema } from '../api/endpoint';
import * as schema from '../api/schema';
import { COUNTRY_CODES } from '../geography/countries';

export const MAX_PAY_IN_INSTRUCTIONS_LENGTH = 2000;

/** A text setting is empty, and `country` is null, until staff set it. */
const organisationSchema = schema.object({
  legal_name: schema.string(),
  country: schema.nullable(schema.string()),
  registration_id: schema.string(),
  address: schema.string(),
  giving_prefix: schema.string(),
  pay_in_instructions: schema.string(),
  /** In major units of each grant's own currency. */
  two_person_threshold_major: schema.integer(),
  vetting_validity_months: schema.integer(),
});
export type Organisation = schema.Infer<typeof organisationSchema>;

export const organisationEndpoints = {
  getOrganisation: defineEndpoint({
    method: 'GET',
    path: '/organisation',
    summary: 'Read the settings of the organisation',
    access: 'staff_read',
    input: emptySchema,
    output: organisationSchema,
  }),
  updateOrganisation: defineEndpoint({
    method: 'PATCH',
    path: '/organisation',
    summary: 'Edit the settings of the organisation',
    access: 'staff',
    input: schema.object(
      schema.partial({
        legal_name: schema.line({ max: 200 }),
        country: schema.oneOf(COUNTRY_CODES),
        registration_id: schema.line({ max: 100, allowEmpty: true }),
        address: schema.text({ max: 500, allowEmpty: true }),
        giving_prefix: schema.pattern(
          /^[A-Za-z0-9][\w.-]{0,59}$/,
          'Use letters, digits and hyphens, as in 360G-example.',
        ),
        pay_in_instructions: schema.text({ max: MAX_PAY_IN_INSTRUCTIONS_LENGTH, allowEmpty: true }),
        two_person_threshold_major: schema.integer({ max: 1_000_000_000 }),
        vetting_validity_months: schema.integer({ min: 1, max: 60 }),
      }),
    ),
    output: organisationSchema,
  }),
};
