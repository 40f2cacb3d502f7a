import type { EndReason } from '@philanthropy/core/schedules/schemas';
import { sql } from 'kysely';
import { recordActivity } from '../../activity/record-activity';
import type { Services } from '../../services';

/**
 * Why a row of `grant_schedules` can no longer run, or null. It reads the author's present rights,
 * so it covers removal, a lower role, succession, suspension and account deletion alike.
 */
export const LAPSE_REASON = sql<EndReason | null>`(CASE
  WHEN NOT EXISTS (
    SELECT FROM fund_access JOIN users ON users.id = fund_access.user_id
    WHERE fund_access.id = grant_schedules.access_id AND users.id = grant_schedules.author_id
      AND fund_access.role IN ('recommend', 'owner') AND users.status = 'approved'
  ) THEN 'access_lost'
  WHEN (SELECT status FROM funds WHERE id = grant_schedules.fund_id) = 'closed' THEN 'fund_closed'
END)::schedule_end_reason`;

/** Ends the schedules that have a `LAPSE_REASON`, in the fund `fundId` or else in all funds. */
export function endLapsedSchedules({ db, clock }: Services, fundId?: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    let query = transaction
      .selectFrom('grant_schedules')
      .select(['id', 'fund_id', LAPSE_REASON.as('end_reason')])
      .where('status', '<>', 'ended')
      .where(LAPSE_REASON, 'is not', null)
      .orderBy('id')
      .forNoKeyUpdate();
    if (fundId) query = query.where('fund_id', '=', fundId);

    for (const { id, fund_id, end_reason } of await query.execute()) {
      await transaction
        .updateTable('grant_schedules')
        .set({ status: 'ended', next_due_on: null, end_reason })
        .where('id', '=', id)
        .execute();
      // No actor: whoever happened to read the schedule did not end it.
      await recordActivity(
        transaction,
        { clock },
        {
          kind: 'schedule.ended',
          subjectId: id,
          fundId: fund_id,
          shouldAnnounce: true,
        },
      );
    }
  });
}
