import { RefusalError } from '@philanthropy/core/api/refusal';
import type { Database } from '../../db/connect';
import { readFlags } from '../../db/read-flags';
import type { CallerContext } from '../../services';

/** For a request that needs the flag only with some inputs, and so cannot declare it. */
export async function enforcePoolsFlag(db: Database): Promise<void> {
  const { pools } = await readFlags(db);
  if (!pools) throw new RefusalError({ error: 'feature_off' });
}

/** Staff still read campaigns and pools with the flag off, in order to prepare or close them. */
export async function enforcePoolsFlagForMembers({ db, caller }: CallerContext): Promise<void> {
  if (caller.role === 'member') await enforcePoolsFlag(db);
}
