import type { InputOf } from '@philanthropy/core/api/endpoint';
import type {
  Organisation,
  organisationEndpoints,
} from '@philanthropy/core/organisation/endpoints';
import { recordActivity } from '../../activity/record-activity';
import type { CallerContext } from '../../services';

export function updateOrganisation(
  context: CallerContext,
  changes: InputOf<typeof organisationEndpoints.updateOrganisation>,
): Promise<Organisation> {
  return context.db.transaction().execute(async (transaction) => {
    const current = await transaction
      .selectFrom('organisation')
      .selectAll()
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const fields = (Object.keys(changes) as (keyof Organisation)[]).filter(
      (name) => changes[name] !== current[name],
    );
    if (fields.length === 0) return current;

    await transaction.updateTable('organisation').set(changes).execute();
    const { two_person_threshold_major, vetting_validity_months } = changes;
    await recordActivity(transaction, context, {
      kind: 'organisation.updated',
      details: { fields, two_person_threshold_major, vetting_validity_months },
      shouldAnnounce: true,
    });
    return { ...current, ...changes };
  });
}
