import { defineEndpoint, fundIdField } from '../api/endpoint';
import * as schema from '../api/schema';

const matchSchema = schema.object({
  kind: schema.oneOf(['nonprofit', 'pool', 'guide']),
  id: schema.uuid(),
  title: schema.string(),
  /** The start of its description. */
  summary: schema.string(),
  /** The cause through which it fits the fund. */
  cause: schema.string(),
  /** `past_region` means that the fund has given to `cause` in `region`. */
  reason: schema.oneOf(['focus_cause', 'past_cause', 'past_region']),
  /** Null for a pool or a guide. */
  region: schema.nullable(schema.string()),
});
export type MissionMatch = schema.Infer<typeof matchSchema>;

export const missionMatchEndpoints = {
  getMissionMatches: defineEndpoint({
    method: 'GET',
    path: '/mission-matches',
    summary: 'Read the nonprofits, pools and guides that fit the causes and past giving of a fund',
    access: { fundRole: 'view' },
    input: schema.object(fundIdField),
    output: schema.object({ matches: schema.array(matchSchema) }),
  }),
};
