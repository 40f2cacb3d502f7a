import type { Activity, Announcement } from '../../activity/announcer';
import type { Services } from '../../services';
import { getActivityFund } from '../funds/get-activity-fund';
import { selectOutcomes } from './queries';

export async function announceOutcome(
  { db }: Services,
  activity: Activity,
): Promise<Announcement[]> {
  const outcome = await selectOutcomes(db)
    .where('outcomes.id', '=', String(activity.details.outcome_id))
    .executeTakeFirst();
  // Staff can remove an outcome before this job runs.
  if (!outcome) return [];

  const { name, recipientIds } = await getActivityFund(db, activity);
  return [
    {
      recipientIds,
      category: 'impact',
      title: 'A grant has a new outcome',
      body: `News of the grant from ${name} to ${outcome.nonprofit_name}: ${outcome.summary}`,
      path: `/fund?id=${outcome.grant_id}`,
    },
  ];
}
