import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import { checkBankDay } from '@philanthropy/core/funds/rules';
import type { outcomeEndpoints } from '@philanthropy/core/outcomes/endpoints';
import type { Outcome } from '@philanthropy/core/outcomes/schemas';
import { recordActivity } from '../../activity/record-activity';
import { getToday, type CallerContext } from '../../services';
import { getOutcome } from './queries';

const ACTIVITY_COLUMNS = ['grant_id as subjectId', 'fund_id as fundId'] as const;

export function updateOutcome(
  context: CallerContext,
  { id, ...content }: InputOf<typeof outcomeEndpoints.updateOutcome>,
): Promise<Outcome> {
  enforceRule(checkBankDay('reported_on', content.reported_on, getToday(context)));

  return context.db.transaction().execute(async (transaction) => {
    const subject = await transaction
      .updateTable('outcomes')
      .set({ metric_label: null, metric_value: null, ...content })
      .where('id', '=', id)
      .returning(ACTIVITY_COLUMNS)
      .executeTakeFirstOrThrow(createNotFoundError);
    await recordActivity(transaction, context, {
      ...subject,
      kind: 'outcome.updated',
      details: { outcome_id: id },
    });
    return getOutcome(transaction, id);
  });
}

export function deleteOutcome(context: CallerContext, { id }: { id: string }): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    const subject = await transaction
      .deleteFrom('outcomes')
      .where('id', '=', id)
      .returning(ACTIVITY_COLUMNS)
      .executeTakeFirstOrThrow(createNotFoundError);
    await recordActivity(transaction, context, {
      ...subject,
      kind: 'outcome.deleted',
      details: { outcome_id: id },
    });
  });
}
