import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';
import {
  GUEST_STATUS_LABELS,
  GUEST_STATUSES,
  type Guest,
  type GuestStatus,
} from '@philanthropy/core/occasions/schemas';
import { sql } from 'kysely';
import { recordActivity } from '../../activity/record-activity';
import type { Database } from '../../db/connect';
import { fetchPage, type PageOrder } from '../../db/fetch-page';
import { createCsv } from '../../documents/csv';
import { iterateRows } from '../../documents/iterate-rows';
import type { FileResponse } from '../../http/route';
import type { CallerContext, Services } from '../../services';
import { getOccasion, GUEST_STATUS } from './queries';
import { advanceWaitlist, lockOccasion } from './seats';

const ANSWER_ORDER: PageOrder = { direction: 'asc', keys: { 'guests.sequence': 'integer' } };

function selectGuests(db: Database, occasionId: string, status: GuestStatus | undefined) {
  const query = db
    .selectFrom('guests')
    .innerJoin('users', 'users.id', 'guests.user_id')
    .select(['users.id', 'display_name', 'email', GUEST_STATUS.as('status')])
    .where('occasion_id', '=', occasionId);
  if (status === undefined) return query;
  return status === 'invited'
    ? query.where('answer', 'is', null)
    : query.where('answer', '=', status);
}

export async function listGuests(
  { db }: Services,
  input: InputOf<typeof occasionEndpoints.listGuests>,
): Promise<Page<Guest>> {
  const occasion = await getOccasion(db, input.id);
  return fetchPage(selectGuests(db, occasion.id, input.status), input, ANSWER_ORDER);
}

export async function getGuestCounts(
  { db }: Services,
  { id }: { id: string },
): Promise<Record<GuestStatus, number>> {
  const occasion = await getOccasion(db, id);
  const rows = await db
    .selectFrom('guests')
    .select([GUEST_STATUS.as('status'), sql<number>`count(*)::integer`.as('guest_count')])
    .where('occasion_id', '=', occasion.id)
    .groupBy('answer')
    .execute();
  const counts = { yes: 0, waitlist: 0, no: 0, invited: 0 };
  for (const row of rows) counts[row.status] = row.guest_count;
  return counts;
}

async function* iterateGuestsByStatus(db: Database, occasionId: string): AsyncIterable<Guest> {
  for (const status of GUEST_STATUSES) {
    yield* iterateRows(selectGuests(db, occasionId, status), ANSWER_ORDER);
  }
}

export async function exportGuests(
  { db }: Services,
  { id }: { id: string },
): Promise<FileResponse> {
  const occasion = await getOccasion(db, id);
  return {
    fileName: 'guest-list.csv',
    body: createCsv<Guest>(
      [
        { header: 'Name', getValue: (guest) => guest.display_name },
        { header: 'E-mail', getValue: (guest) => guest.email },
        { header: 'Answer', getValue: (guest) => GUEST_STATUS_LABELS[guest.status] },
      ],
      iterateGuestsByStatus(db, occasion.id),
    ),
  };
}

export function removeGuest(
  context: CallerContext,
  { id, user_id }: InputOf<typeof occasionEndpoints.removeGuest>,
): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    await lockOccasion(transaction, id);
    const { answer } = await transaction
      .deleteFrom('guests')
      .where('occasion_id', '=', id)
      .where('user_id', '=', user_id)
      .returning('answer')
      .executeTakeFirstOrThrow(createNotFoundError);
    await recordActivity(transaction, context, {
      kind: 'occasion.guest_removed',
      subjectId: id,
      details: { user_ids: [user_id] },
      shouldAnnounce: answer === 'yes' || answer === 'waitlist',
    });
    await advanceWaitlist(transaction, context, id);
  });
}
