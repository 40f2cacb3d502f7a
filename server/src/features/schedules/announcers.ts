import { formatDay } from '@philanthropy/core/calendar/format-day';
import { formatAmount } from '@philanthropy/core/money/format-amount';
import type { Schedule } from '@philanthropy/core/schedules/schemas';
import { END_SENTENCES, SKIP_SENTENCES } from '@philanthropy/core/schedules/sentences';
import type { NotNull } from 'kysely';
import type { Activity, Announcer, Announcers } from '../../activity/announcer';
import type { Database } from '../../db/connect';
import { getActivityFund } from '../funds/get-activity-fund';
import { getSchedule } from './queries';

/** Completes "The monthly grant of $500.00 from FUND to NONPROFIT ...". */
type PredicateBuilder = (
  schedule: Schedule,
  activity: Activity,
  db: Database,
) => string | Promise<string>;

/** Tells the owner and the author, except whoever acted and an author who has left the fund. */
function createScheduleAnnouncer(title: string, buildPredicate: PredicateBuilder): Announcer {
  return async ({ db }, activity) => {
    const fund = await getActivityFund(db, activity);
    const schedule = await getSchedule(db, String(activity.subject_id));
    const adjective = schedule.frequency === 'once' ? 'scheduled' : schedule.frequency;
    const amount = formatAmount(schedule.amount_minor, schedule.currency);
    const predicate = await buildPredicate(schedule, activity, db);
    return [
      {
        recipientIds: fund.recipientIds.filter((id) =>
          [fund.owner_id, schedule.author_id].includes(id),
        ),
        category: 'grants',
        title,
        body: `The ${adjective} grant of ${amount} from ${fund.name} to ${schedule.nonprofit_name} ${predicate}`,
        path: `/schedules?id=${schedule.id}`,
      },
    ];
  };
}

const describeSkip: PredicateBuilder = async (schedule, { details }, db) => {
  const { due_on, skip_reason } = await db
    .selectFrom('schedule_occurrences')
    .select(['due_on', 'skip_reason'])
    .where('schedule_id', '=', schedule.id)
    .where('due_on', '=', String(details.due_on))
    .$narrowType<{ skip_reason: NotNull }>()
    .executeTakeFirstOrThrow();
  return `was due on ${formatDay(due_on)} and was skipped. ${SKIP_SENTENCES[skip_reason]}`;
};

export const scheduleAnnouncers: Announcers = {
  'schedule.created': createScheduleAnnouncer(
    'A grant was scheduled',
    ({ starts_on }) => `was set up by a delegate, and is due on ${formatDay(starts_on)}.`,
  ),
  'schedule.ended': createScheduleAnnouncer('A scheduled grant has ended', ({ end_reason }) =>
    end_reason ? `has ended. ${END_SENTENCES[end_reason]}` : 'has ended.',
  ),
  'schedule.grant_recommended': createScheduleAnnouncer(
    'A scheduled grant was recommended',
    () => 'fell due and has been recommended.',
  ),
  'schedule.grant_skipped': createScheduleAnnouncer('A scheduled grant was skipped', describeSkip),
  'schedule.paused': createScheduleAnnouncer('A scheduled grant was paused', () => 'was paused.'),
  'schedule.resumed': createScheduleAnnouncer(
    'A scheduled grant was resumed',
    () => 'was resumed.',
  ),
};
