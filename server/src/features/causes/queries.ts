import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';
import type { Cause } from '@philanthropy/core/causes/endpoints';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';

export function listCauses(db: Database): Promise<Cause[]> {
  return db
    .selectFrom('causes')
    .selectAll()
    .orderBy(sql`slug = 'other'`)
    .orderBy('label')
    .execute();
}

/** Throws `invalid_input` at `fieldName` unless every slug is a cause. */
export async function requireKnownCauses(
  db: Database,
  fieldName: string,
  slugs: readonly string[] = [],
): Promise<void> {
  const knownSlugs = new Set((await listCauses(db)).map((cause) => cause.slug));
  if (!slugs.every((slug) => knownSlugs.has(slug))) {
    throw new RefusalError(createFieldRefusal(fieldName, 'Choose causes from the list.'));
  }
}
