import { defineEndpoint, emptySchema, type FlagName } from '../api/endpoint';
import * as schema from '../api/schema';

export type Flags = Record<FlagName, boolean>;

export const DEFAULT_FLAGS: Flags = { community: true, pools: true, video: true };

const flagFields = {
  community: schema.boolean(),
  pools: schema.boolean(),
  video: schema.boolean(),
};

export const flagEndpoints = {
  getFlags: defineEndpoint({
    method: 'GET',
    path: '/flags',
    summary: 'Read the feature flags',
    access: 'anyone',
    input: emptySchema,
    output: schema.object(flagFields),
    isStoredOffline: true,
  }),
  updateFlags: defineEndpoint({
    method: 'PATCH',
    path: '/flags',
    summary: 'Switch features on or off',
    access: 'staff',
    input: schema.object(schema.partial(flagFields)),
    output: schema.object(flagFields),
  }),
};
