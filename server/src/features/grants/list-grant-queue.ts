import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import type { grantEndpoints } from '@philanthropy/core/grants/endpoints';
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
    .where('is_hidden_from_staff', '=', false);
  if (status) query = query.where('grants.status', '=', status);
  if (currency) query = query.where('funds.currency', '=', currency);
  if (nonprofit_id) query = query.where('grants.nonprofit_id', '=', nonprofit_id);

  const sequenceText = q?.match(REFERENCE_PATTERN)?.[1];
  if (sequenceText) {
    query = query.where('grants.sequence', '=', Number(sequenceText));
  } else if (q) {
    query = query.where(await matchRecipientName(db, q));
  }

  const isOpen = status === 'submitted' || status === 'approved';
  return fetchPage(query, input, {
    direction: isOpen ? 'asc' : 'desc',
    keys: { 'grants.sequence': 'integer' },
  });
}
