import type { Page, PageInput } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import { DAY_MS } from '@philanthropy/core/calendar/day';
import { MAX_DURATION_DAYS } from '@philanthropy/core/occasions/rules';
import type { GuestStatus, Occasion, Timeframe } from '@philanthropy/core/occasions/schemas';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/connect';
import { fetchPage } from '../../db/fetch-page';
import { getNow, type Services } from '../../services';

export const GUEST_STATUS = sql<GuestStatus>`coalesce(guests.answer::text, 'invited')`;

function selectOccasions(db: Database) {
  return db
    .selectFrom('occasions')
    .selectAll('occasions')
    .select(
      sql<number>`occasions.capacity - (
        SELECT count(*)::integer FROM guests WHERE occasion_id = occasions.id AND answer = 'yes'
      )`.as('seats_left'),
    );
}

export function getOccasion(db: Database, occasionId: string): Promise<Occasion> {
  return selectOccasions(db)
    .where('id', '=', occasionId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Joins the guest row of `userId`, if there is one, as `own_guest`. */
export function selectOccasionsForUser(db: Database, userId: string) {
  return selectOccasions(db).leftJoin('guests as own_guest', (join) =>
    join.onRef('own_guest.occasion_id', '=', 'occasions.id').on('own_guest.user_id', '=', userId),
  );
}

/** False for an invite-only event without an invitation. The query joins `events` and `own_guest`. */
export function isUserAdmitted(): RawBuilder<boolean> {
  return sql<boolean>`(events.invite_only IS NOT TRUE OR own_guest.is_invited IS TRUE)`;
}

export function fetchOccasionPage<Tables, TableName extends keyof Tables, Row>(
  services: Services,
  query: SelectQueryBuilder<Tables, TableName, Row>,
  input: PageInput & { timeframe?: Timeframe },
): Promise<Page<Row>> {
  const now = getNow(services);
  const earliestStart = getNow(services, -MAX_DURATION_DAYS * DAY_MS);
  const isPast = input.timeframe === 'past';
  // The conditions on starts_at follow from those on ends_at. They bound the index scan.
  const isInTimeframe = isPast
    ? sql<boolean>`ends_at <= ${now} AND starts_at < ${now}`
    : sql<boolean>`ends_at > ${now} AND starts_at > ${earliestStart}`;
  return fetchPage(query.where(isInTimeframe), input, {
    direction: isPast ? 'desc' : 'asc',
    keys: { starts_at: 'timestamp', 'occasions.id': 'uuid' },
  });
}
