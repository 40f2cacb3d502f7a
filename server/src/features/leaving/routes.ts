import { leavingEndpoints } from '@philanthropy/core/leaving/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { deleteAccount, findDeletionObstacle } from './delete-account';
import { downloadData } from './download-data';

/** The download and the deletion span the `personalData` of all `otherFeatures`. */
export function createLeavingFeature(otherFeatures: readonly Feature[]): Feature {
  const sources = otherFeatures.flatMap((feature) => feature.personalData ?? []);
  return {
    routes: [
      defineRoute(leavingEndpoints.downloadMyData, (context) => downloadData(context, sources)),
      defineRoute(leavingEndpoints.getDeletionObstacle, async ({ db, caller }) => ({
        obstacle: await findDeletionObstacle(db, caller.id),
      })),
      defineRoute(leavingEndpoints.deleteAccount, (context, input) =>
        deleteAccount(context, input, sources),
      ),
    ],
  };
}
