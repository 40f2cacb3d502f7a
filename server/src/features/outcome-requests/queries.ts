import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import type { outcomeRequestEndpoints } from '@philanthropy/core/outcome-requests/endpoints';
import type { OutcomeRequest } from '@philanthropy/core/outcome-requests/schemas';
import type { Database } from '../../db/connect';
import { fetchPage } from '../../db/fetch-page';
import { getToday, type Services } from '../../services';
import { getGrantForStaff } from '../grants/get-grant-for-staff';

function selectRequests(db: Database) {
  return db
    .selectFrom('outcome_requests as requests')
    .innerJoin('grants', 'grants.id', 'requests.grant_id')
    .innerJoin('nonprofits', 'nonprofits.id', 'grants.nonprofit_id')
    .selectAll('requests')
    .select(['grants.id', 'nonprofits.name as nonprofit_name']);
}

export function selectRequestByGrant(db: Database, grantId: string) {
  return selectRequests(db).where('requests.grant_id', '=', grantId);
}

/** Selects nothing if `token` is unknown, replaced or expired. */
export function selectRequestByToken(db: Database, services: Services, token: string) {
  return selectRequests(db)
    .where('requests.token_hash', '=', services.cipher.hashText(token))
    .where('requests.expires_on', '>=', getToday(services));
}

export async function getOutcomeRequest(
  { db }: Services,
  { id }: { id: string },
): Promise<{ request: OutcomeRequest | null }> {
  await getGrantForStaff(db, id);
  return { request: (await selectRequestByGrant(db, id).executeTakeFirst()) ?? null };
}

export function listOutcomeQueue(
  services: Services,
  { queue = 'submitted', ...page }: InputOf<typeof outcomeRequestEndpoints.listOutcomeQueue>,
): Promise<Page<OutcomeRequest>> {
  const requests = selectRequests(services.db);
  const awaitedRequests = requests.where('requests.status', '=', 'awaiting');
  const today = getToday(services);
  const queriesByQueue = {
    submitted: requests.where('requests.status', '=', 'submitted'),
    overdue: awaitedRequests.where('requests.due_on', '<', today),
    not_yet_due: awaitedRequests.where('requests.due_on', '>=', today),
  };
  return fetchPage(queriesByQueue[queue], page, {
    direction: 'asc',
    keys: { 'requests.due_on': 'day', 'requests.sequence': 'integer' },
  });
}
