import type { Organisation } from '@philanthropy/core/organisation/endpoints';
import type { Database } from '../../db/connect';

export function getOrganisation(db: Database): Promise<Organisation> {
  return db.selectFrom('organisation').selectAll().executeTakeFirstOrThrow();
}
