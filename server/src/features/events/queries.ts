import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { eventEndpoints } from '@philanthropy/core/events/endpoints';
import type { MemberEvent } from '@philanthropy/core/events/schemas';
import { sql } from 'kysely';
import type { Transaction } from '../../db/connect';
import type { Caller, CallerContext } from '../../services';
import { fetchOccasionPage, isUserAdmitted, selectOccasionsForUser } from '../occasions/queries';
import { lockOccasion } from '../occasions/seats';

type ReadContext = Pick<CallerContext, 'db' | 'caller'>;

function selectVisibleEvents({ db, caller }: ReadContext) {
  const query = selectOccasionsForUser(db, caller.id)
    .innerJoin('events', 'events.id', 'occasions.id')
    .select(['kind', 'city', 'venue', 'invite_only', 'own_guest.answer as my_answer'])
    .select([
      sql<boolean>`own_guest.is_invited IS TRUE`.as('is_invited'),
      sql<number | null>`CASE WHEN own_guest.answer = 'waitlist' THEN (
        SELECT count(*)::integer FROM guests
        WHERE occasion_id = occasions.id AND answer = 'waitlist' AND sequence <= own_guest.sequence
      ) END`.as('my_waitlist_position'),
    ]);
  return caller.role === 'member' ? query.where(isUserAdmitted()) : query;
}

export function listEvents(
  context: CallerContext,
  input: InputOf<typeof eventEndpoints.listEvents>,
): Promise<Page<MemberEvent>> {
  return fetchOccasionPage(context, selectVisibleEvents(context), input);
}

export function getEvent(context: ReadContext, { id }: { id: string }): Promise<MemberEvent> {
  return selectVisibleEvents(context)
    .where('occasions.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function lockEvent(
  transaction: Transaction,
  caller: Caller,
  id: string,
): Promise<MemberEvent> {
  await lockOccasion(transaction, id);
  return getEvent({ db: transaction, caller }, { id });
}
