import { randomUUID } from 'node:crypto';
import type { InputOf } from '@philanthropy/core/api/endpoint';
import { enforceRule, RefusalError } from '@philanthropy/core/api/refusal';
import { DAY_MS } from '@philanthropy/core/calendar/day';
import type { suggestionEndpoints } from '@philanthropy/core/suggestions/endpoints';
import { checkCanSuggest } from '@philanthropy/core/suggestions/rules';
import type { Suggestion } from '@philanthropy/core/suggestions/schemas';
import { recordActivity } from '../../activity/record-activity';
import { createOnce } from '../../db/create-once';
import { enforceRateLimit } from '../../db/enforce-rate-limit';
import { getNow, type CallerContext } from '../../services';
import { requireKnownCauses } from '../causes/queries';
import { insertNonprofit } from '../nonprofits/save-nonprofit';
import { lockExactDuplicate } from './find-duplicates';
import { selectMySuggestions } from './queries';

type SuggestionInput = InputOf<typeof suggestionEndpoints.suggestNonprofit>;

const MAX_SUGGESTIONS_PER_DAY = 20;

export async function suggestNonprofit(
  context: CallerContext,
  input: SuggestionInput,
): Promise<Suggestion> {
  const { caller } = context;
  enforceRule(checkCanSuggest(caller));
  await requireKnownCauses(context.db, 'cause', [input.cause]);

  const suggestionId = await createOnce(context, async (transaction, id) => {
    await enforceRateLimit(transaction, context, {
      key: `suggestions:${caller.id}`,
      maxRequests: MAX_SUGGESTIONS_PER_DAY,
      windowMs: DAY_MS,
    });
    const duplicate = await lockExactDuplicate(transaction, context, input);
    if (duplicate?.eligible) {
      throw new RefusalError({ error: 'nonprofit_already_listed', nonprofit_id: duplicate.id });
    }

    const { name, country, registration_id, cause } = input;
    const nonprofitId = duplicate?.id ?? randomUUID();
    if (!duplicate) {
      await insertNonprofit(transaction, nonprofitId, {
        name,
        country,
        registration_id,
        causes: [cause],
      });
    }
    await transaction
      .insertInto('nonprofit_suggestions')
      .values({
        id,
        user_id: caller.id,
        nonprofit_id: nonprofitId,
        has_created_nonprofit: duplicate === undefined,
        name,
        website: input.website,
        note: input.note ?? '',
        created_at: getNow(context),
      })
      .execute();
    await recordActivity(transaction, context, {
      kind: 'suggestion.submitted',
      subjectId: nonprofitId,
    });
  });
  return selectMySuggestions(context).where('id', '=', suggestionId).executeTakeFirstOrThrow();
}
