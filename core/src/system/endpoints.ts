import { defineEndpoint, emptySchema } from '../api/endpoint';
import * as schema from '../api/schema';

export const systemEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Check that the server can reach its database',
    access: 'anyone',
    input: emptySchema,
    output: schema.object({ status: schema.oneOf(['ok']) }),
  }),
};
