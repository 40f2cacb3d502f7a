import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Grant } from '@philanthropy/core/grants/schemas';
import type { Database } from '../../db/connect';
import { getGrant } from './queries';

/** Throws `not_found` for a grant that needs its owner's sign-off and has not had it. */
export async function getGrantForStaff(db: Database, grantId: string): Promise<Grant> {
  const grant = await getGrant(db, grantId);
  if (grant.is_hidden_from_staff) throw createNotFoundError();
  return grant;
}
