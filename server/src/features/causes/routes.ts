import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';
import { validateInput } from '@philanthropy/core/api/validate-input';
import { causeEndpoints, causeSlugSchema, type Cause } from '@philanthropy/core/causes/endpoints';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { recordActivity } from '../../activity/record-activity';
import { defineRoute } from '../../http/route';
import type { CallerContext } from '../../services';
import type { Feature } from '../feature';
import { listCauses } from './queries';

function createCause(context: CallerContext, { label }: { label: string }): Promise<Cause> {
  const slug = normalizeForSearch(label).replaceAll(' ', '-');
  // Normalizing can empty the slug or lengthen it past the limit, and no input could then name it.
  if (validateInput(causeSlugSchema, slug).fields) {
    throw new RefusalError(createFieldRefusal('label', 'Use a short name, in letters.'));
  }
  return context.db.transaction().execute(async (transaction) => {
    await recordActivity(transaction, context, { kind: 'cause.created', details: { cause: slug } });
    return transaction
      .insertInto('causes')
      .values({ slug, label })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new RefusalError({ error: 'already_exists' }));
  });
}

export const causesFeature: Feature = {
  routes: [
    defineRoute(causeEndpoints.getCauses, async ({ db }) => ({ causes: await listCauses(db) })),
    defineRoute(causeEndpoints.createCause, createCause),
  ],
};
