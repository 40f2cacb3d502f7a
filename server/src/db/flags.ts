import type { FlagName } from '@philanthropy/core/api/endpoint';
import { RefusalError } from '@philanthropy/core/api/refusal';
import type { Flags } from '@philanthropy/core/flags/endpoints';
import type { CallerContext } from '../services';
import type { Database } from './connect';

export function readFlags(db: Database): Promise<Flags> {
  return db.selectFrom('flags').select(['community', 'pools', 'video']).executeTakeFirstOrThrow();
}

export async function enforceFlag(db: Database, flagName: FlagName): Promise<void> {
  const flags = await readFlags(db);
  if (!flags[flagName]) throw new RefusalError({ error: 'feature_off' });
}

/** Staff still read a feature that is off, in order to prepare it or to wind it down. */
export async function enforceFlagForMembers(
  { db, caller }: CallerContext,
  flagName: FlagName,
): Promise<void> {
  if (caller.role === 'member') await enforceFlag(db, flagName);
}
