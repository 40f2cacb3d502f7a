import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import type { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { GRANT_STATUSES } from '@philanthropy/core/grants/lifecycle';
import type { QueuedGrant } from '@philanthropy/core/grants/schemas';
import { fetchPage } from '../../db/fetch-page';
import type { Services } from '../../services';
import { matchRecipientName } from './match-recipient-name';
import { selectGrants } from './queries';

// Nine digits always fit `grants.sequence`, which is a 32-bit integer.
const REFERENCE_PATTERN = /^G-?(\d{1,9})$/i;

export async function listGrantQueue(
  { db }: Services,
  { q, nonprofit_id, currency, ...input }: InputOf<typeof grantEndpoints.listGrantQueue>,
): Promise<Page<QueuedGrant>> {
  const status = input.status ?? (q || nonprofit_id ? undefined : 'submitted');
  let query = selectGrants(db)
    .select('funds.name as fund_name')
    // Listing every status lets a search by reference use the index on (status, sequence).
    .where('grants.status', 'in', status ? [status] : GRANT_STATUSES)
    .where('is_hidden_from_staff', '=', false);
  if (currency) query = query.where('funds.currency', '=', currency);
  if (nonprofit_id) query = query.where('grants.nonprofit_id', '=', nonprofit_id);

  const sequenceText = q?.match(REFERENCE_PATTERN)?.[1];
  if (sequenceText) {
    query = query.where('grants.sequence', '=', Number(sequenceText));
  } else if (q) {
    query = query.where(await matchRecipientName(db, q));
  }

  const isOpen = status === 'submitted' || status === 'approved';
  const isHistorySearch = Boolean(q) && !status;
  return fetchPage(query, input, {
    direction: isOpen ? 'asc' : 'desc',
    keys: {
      ...(isHistorySearch && { 'grants.submitted_on': 'day' }),
      'grants.sequence': 'integer',
    },
  });
}
