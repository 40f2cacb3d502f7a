import type { Activity, Announcement } from '../../activity/announcer';
import type { Services } from '../../services';

/**
 * Tells whoever suggested the activity's nonprofit. Each result is assigned to one activity, so a
 * retry of the job gets the same recipients and a later vetting gets none.
 */
export async function announceSuggestionResult(
  { db }: Services,
  activity: Activity,
): Promise<Announcement[]> {
  await db
    .updateTable('nonprofit_suggestions')
    .set({ result_activity_id: activity.id })
    .where('nonprofit_id', '=', activity.subject_id)
    .where('status', '<>', 'pending')
    .where('result_activity_id', 'is', null)
    .execute();
  const results = await db
    .selectFrom('nonprofit_suggestions as suggestions')
    .innerJoin('nonprofits', 'nonprofits.id', 'suggestions.nonprofit_id')
    .select(['suggestions.user_id', 'suggestions.status', 'nonprofits.id', 'nonprofits.name'])
    .distinct()
    .where('suggestions.nonprofit_id', '=', activity.subject_id)
    .where('suggestions.result_activity_id', '=', activity.id)
    .execute();

  return results.map(({ user_id, status, id, name }) => ({
    recipientIds: [user_id],
    category: 'grants',
    title: 'We’ve vetted a nonprofit that you suggested',
    body:
      status === 'eligible'
        ? `${name} is eligible for grants.`
        : `${name} isn’t eligible for grants at the moment.`,
    path: `/discover?id=${id}`,
  }));
}
