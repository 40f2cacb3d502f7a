import type { Announcer } from '../../activity/announcer';

export const announceSuggestionResult: Announcer = async ({ db }, { subject_id, details }) => {
  const { id, name } = await db
    .selectFrom('nonprofits')
    .select(['id', 'name'])
    .where('id', '=', subject_id)
    .executeTakeFirstOrThrow();
  return [
    {
      recipientIds: details.user_ids ?? [],
      category: 'grants',
      title: 'We’ve vetted a nonprofit that you suggested',
      body: details.eligible
        ? `${name} is eligible for grants.`
        : `${name} isn’t eligible for grants at the moment.`,
      path: `/discover?id=${id}`,
      // An import sends no mail.
      isInboxOnly: details.is_imported === true,
    },
  ];
};
