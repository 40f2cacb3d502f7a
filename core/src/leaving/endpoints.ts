import { createFileSchema, defineEndpoint, emptySchema } from '../api/endpoint';
import * as schema from '../api/schema';

export const DELETION_OBSTACLES = ['fund_still_open', 'last_staff'] as const;
export type DeletionObstacle = (typeof DELETION_OBSTACLES)[number];

export const leavingEndpoints = {
  downloadMyData: defineEndpoint({
    method: 'GET',
    path: '/me/data.json',
    summary: 'Download everything that is stored about the caller',
    access: 'signed_in',
    input: emptySchema,
    output: createFileSchema('application/json'),
  }),
  getDeletionObstacle: defineEndpoint({
    method: 'GET',
    path: '/me/deletion',
    summary: 'Read the refusal, if any, that deleting the account of the caller would get',
    access: 'signed_in',
    input: emptySchema,
    output: schema.object({ obstacle: schema.nullable(schema.oneOf(DELETION_OBSTACLES)) }),
  }),
  deleteAccount: defineEndpoint({
    method: 'POST',
    path: '/me/deletion',
    summary: 'Delete the account of the caller, who confirms with its address. Money records stay',
    access: 'signed_in',
    input: schema.object({ email: schema.email() }),
    output: emptySchema,
  }),
};
