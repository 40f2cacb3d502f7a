import type { Flags } from '@philanthropy/core/flags/endpoints';
import type { Database } from './connect';

export function readFlags(db: Database): Promise<Flags> {
  return db.selectFrom('flags').select(['community', 'pools', 'video']).executeTakeFirstOrThrow();
}
