import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createFieldRefusal, enforceRule, RefusalError } from '@philanthropy/core/api/refusal';
import { HOUR_MS } from '@philanthropy/core/calendar/day';
import { canonicalizeTimeZone } from '@philanthropy/core/calendar/time-zone';
import type { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';
import { checkCapacity, checkOccasionOpen, checkTimes } from '@philanthropy/core/occasions/rules';
import type { Occasion, OccasionInput, OccasionTimes } from '@philanthropy/core/occasions/schemas';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { getNow, type CallerContext } from '../../services';
import { getOccasion } from './queries';
import { advanceWaitlist, lockOccasion } from './seats';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;

function resolveTimes(
  input: Partial<OccasionTimes>,
  defaults: { starts_at: string; time_zone: string; durationMs: number },
): OccasionTimes {
  const time_zone = canonicalizeTimeZone(input.time_zone ?? defaults.time_zone);
  if (!time_zone) {
    throw new RefusalError(createFieldRefusal('time_zone', 'Choose a time zone from the list.'));
  }
  const starts_at = input.starts_at ?? defaults.starts_at;
  const ends_at =
    input.ends_at ?? new Date(Date.parse(starts_at) + defaults.durationMs).toISOString();
  enforceRule(checkTimes({ starts_at, ends_at }));
  return { starts_at, ends_at, time_zone };
}

export async function insertOccasion(
  transaction: Transaction,
  { config }: CallerContext,
  id: string,
  input: OccasionInput,
): Promise<void> {
  const { title, description, capacity, starts_at } = input;
  const times = resolveTimes(input, {
    starts_at,
    time_zone: config.timeZone,
    durationMs: DEFAULT_DURATION_MS,
  });
  await transaction
    .insertInto('occasions')
    .values({ id, title, description, capacity, ...times })
    .execute();
}

/** Requires the lock, under which `current` was read. */
export async function updateOccasion(
  transaction: Transaction,
  context: CallerContext,
  current: Occasion,
  changes: Partial<OccasionInput>,
): Promise<{ isRescheduled: boolean }> {
  if (current.is_cancelled) throw new RefusalError({ error: 'occasion_cancelled' });
  const { title, description, capacity = current.capacity } = changes;
  enforceRule(checkCapacity(capacity, current.capacity - current.seats_left));

  const durationMs = Date.parse(current.ends_at) - Date.parse(current.starts_at);
  const times = resolveTimes(changes, { ...current, durationMs });
  const hasNewStart = times.starts_at !== current.starts_at;
  await transaction
    .updateTable('occasions')
    .set({ title, description, capacity, ...times })
    .set('revision', (expression) => expression('revision', '+', 1))
    .$if(hasNewStart, (query) => query.set('is_reminder_sent', false))
    .where('id', '=', current.id)
    .execute();
  await advanceWaitlist(transaction, context, current.id);
  return { isRescheduled: hasNewStart || times.ends_at !== current.ends_at };
}

export function cancelOccasion(
  context: CallerContext,
  { id, reason }: InputOf<typeof occasionEndpoints.cancelOccasion>,
): Promise<Occasion> {
  return context.db.transaction().execute(async (transaction) => {
    await lockOccasion(transaction, id);
    const occasion = await getOccasion(transaction, id);
    enforceRule(checkOccasionOpen(occasion, getNow(context)));
    await transaction
      .updateTable('occasions')
      .set((expression) => ({ is_cancelled: true, revision: expression('revision', '+', 1) }))
      .where('id', '=', id)
      .execute();
    await recordActivity(transaction, context, {
      kind: 'occasion.cancelled',
      subjectId: id,
      details: { reason },
      shouldAnnounce: true,
    });
    return { ...occasion, is_cancelled: true };
  });
}
