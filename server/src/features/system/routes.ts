import { RefusalError } from '@philanthropy/core/api/refusal';
import { systemEndpoints } from '@philanthropy/core/system/endpoints';
import { sql } from 'kysely';
import { defineRoute } from '../../http/route';
import type { Services } from '../../services';
import type { Feature } from '../feature';

async function getHealth({ db }: Services): Promise<{ status: 'ok' }> {
  try {
    await sql`SELECT 1`.execute(db);
  } catch {
    throw new RefusalError({ error: 'unavailable' });
  }
  return { status: 'ok' };
}

export const systemFeature: Feature = {
  routes: [defineRoute(systemEndpoints.getHealth, getHealth)],
};
