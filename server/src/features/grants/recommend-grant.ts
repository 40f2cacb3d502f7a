import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createFieldRefusal, enforceRule, RefusalError } from '@philanthropy/core/api/refusal';
import type { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { checkGrantAmount, checkGrantParties } from '@philanthropy/core/grants/rules';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { recordActivity } from '../../activity/record-activity';
import { createOnce } from '../../db/create-once';
import { lockFund } from '../../ledger/lock-fund';
import { getNow, getToday, type FundContext } from '../../services';
import { getRecipientFacts } from '../nonprofits/queries';
import { getGrant } from './queries';

function pickCause(nonprofitCauses: string[], requestedCause: string | undefined): string {
  const cause = requestedCause ?? nonprofitCauses[0];
  if (!cause || !nonprofitCauses.includes(cause)) {
    throw new RefusalError(createFieldRefusal('cause', 'Choose one of this nonprofit’s causes.'));
  }
  return cause;
}

export async function recommendGrant(
  context: FundContext,
  input: InputOf<typeof grantEndpoints.recommendGrant>,
): Promise<Grant> {
  const { caller, fundId } = context;
  const { amount_minor } = input;
  const today = getToday(context);

  const grantId = await createOnce(context, async (transaction, id) => {
    const nonprofit = await getRecipientFacts(transaction, input.nonprofit_id, today);
    const cause = pickCause(nonprofit.causes, input.cause);

    const fund = await lockFund(transaction, fundId);
    enforceRule(checkGrantParties(fund, nonprofit) ?? checkGrantAmount(fund, amount_minor));

    await transaction
      .insertInto('grants')
      .values({
        ...input,
        id,
        cause,
        fund_id: fundId,
        recommended_by: caller.id,
        status: 'submitted',
        submitted_at: getNow(context),
        submitted_on: today,
      })
      .execute();
    await fund.moveMoney('reserveGrant', [{ id, amount_minor }]);
    await recordActivity(transaction, context, {
      kind: 'grant.submitted',
      subjectId: id,
      fundId,
      details: { amount_minor },
      shouldAnnounce: caller.id !== fund.owner_id,
    });
  });
  return getGrant(context.db, grantId);
}
