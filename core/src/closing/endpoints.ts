import { defineEndpoint } from '../api/endpoint';
import * as schema from '../api/schema';
import { grantSchema } from '../grants/schemas';

export const closingEndpoints = {
  enterClosingGrant: defineEndpoint({
    method: 'POST',
    path: '/funds/{id}/closing-grant',
    summary: 'Submit a grant of a whole balance that is below the minimum grant',
    access: 'staff',
    status: 201,
    isIdempotent: true,
    input: schema.object({ id: schema.uuid(), nonprofit_id: schema.uuid() }),
    output: grantSchema,
  }),
};
