import { defineEndpoint, idSchema } from '../api/endpoint';
import * as schema from '../api/schema';
import { REVIEW_FLAGS } from './rules';

export const reviewFlagEndpoints = {
  getReviewFlags: defineEndpoint({
    method: 'GET',
    path: '/grants/{id}/review-flags',
    summary: 'Read what is unusual about a grant',
    access: 'staff_read',
    input: idSchema,
    output: schema.object({ flags: schema.array(schema.oneOf(REVIEW_FLAGS)) }),
  }),
};
