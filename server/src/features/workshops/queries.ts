import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Workshop, workshopEndpoints } from '@philanthropy/core/workshops/endpoints';
import { sql } from 'kysely';
import type { Transaction } from '../../db/connect';
import type { Caller, CallerContext } from '../../services';
import { fetchOccasionPage, selectOccasionsForUser } from '../occasions/queries';
import { lockOccasion } from '../occasions/seats';

type ReadContext = Pick<CallerContext, 'db' | 'caller'>;

function selectWorkshops({ db, caller }: ReadContext) {
  const isRegistered = sql<boolean>`own_guest.answer IS NOT DISTINCT FROM 'yes'`;
  const joinUrl =
    caller.role === 'member'
      ? sql<string | null>`CASE WHEN ${isRegistered} AND NOT is_cancelled THEN join_url END`
      : sql<string | null>`join_url`;
  return selectOccasionsForUser(db, caller.id)
    .innerJoin('workshops', 'workshops.id', 'occasions.id')
    .select(['series', isRegistered.as('is_registered'), joinUrl.as('join_url')]);
}

export function listWorkshops(
  context: CallerContext,
  input: InputOf<typeof workshopEndpoints.listWorkshops>,
): Promise<Page<Workshop>> {
  return fetchOccasionPage(context, selectWorkshops(context), input);
}

export function getWorkshop(context: ReadContext, { id }: { id: string }): Promise<Workshop> {
  return selectWorkshops(context)
    .where('occasions.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function lockWorkshop(
  transaction: Transaction,
  caller: Caller,
  id: string,
): Promise<Workshop> {
  await lockOccasion(transaction, id);
  return getWorkshop({ db: transaction, caller }, { id });
}
