import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import type { vettingEndpoints } from '@philanthropy/core/vetting/endpoints';
import { checkVetting } from '@philanthropy/core/vetting/rules';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { getToday, type CallerContext } from '../../services';
import { buildVettingColumns } from '../nonprofits/derived-columns';
import { publishVocabulary } from '../nonprofits/publish-vocabulary';
import { getOrganisation } from '../organisation/queries';
import { resolveSuggestions } from '../suggestions/resolve-suggestions';

type VettingInput = InputOf<typeof vettingEndpoints.vetNonprofits>;

export async function recordVetting(
  transaction: Transaction,
  context: CallerContext,
  input: VettingInput,
): Promise<void> {
  const { eligible, basis, sanctions_checked } = input;
  const { vetting_validity_months } = await getOrganisation(transaction);
  const columns = buildVettingColumns(eligible, getToday(context), vetting_validity_months);
  if (eligible && input.eligible_until) columns.eligible_until = input.eligible_until;

  // In ID order, so that two overlapping selections cannot deadlock.
  for (const id of input.nonprofit_ids.toSorted()) {
    await transaction
      .updateTable('nonprofits')
      .set(columns)
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(createNotFoundError);
    await transaction
      .insertInto('vettings')
      .values({
        ...columns,
        nonprofit_id: id,
        vetted_by: context.caller.id,
        basis,
        sanctions_checked,
      })
      .execute();
    await recordActivity(transaction, context, {
      kind: 'nonprofit.vetted',
      subjectId: id,
      details: { eligible, sanctions_checked, eligible_until: columns.eligible_until },
    });
    await resolveSuggestions(transaction, context, { nonprofitId: id, eligible });
  }
  await publishVocabulary(transaction, input.nonprofit_ids);
}

export async function vetNonprofits(
  context: CallerContext,
  input: VettingInput,
): Promise<{ vetted_count: number }> {
  enforceRule(checkVetting(input, getToday(context)));
  await context.db
    .transaction()
    .execute((transaction) => recordVetting(transaction, context, input));
  return { vetted_count: input.nonprofit_ids.length };
}
