import type { InputOf } from '@philanthropy/core/api/endpoint';
import { enforceRule } from '@philanthropy/core/api/refusal';
import type { closingEndpoints } from '@philanthropy/core/closing/endpoints';
import { checkClosingGrant } from '@philanthropy/core/closing/rules';
import { checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import { checkGrantParties } from '@philanthropy/core/grants/rules';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { recordActivity } from '../../activity/record-activity';
import { createOnce } from '../../db/create-once';
import { lockFund } from '../../ledger/lock-fund';
import { getFundRole, getNow, getToday, type CallerContext } from '../../services';
import { getGrant } from '../grants/queries';
import { getRecipientFacts } from '../nonprofits/queries';

/** The grant takes the whole balance, so there is only one. It is reviewed and paid as usual. */
export async function enterClosingGrant(
  context: CallerContext,
  { id: fundId, nonprofit_id }: InputOf<typeof closingEndpoints.enterClosingGrant>,
): Promise<Grant> {
  const today = getToday(context);
  enforceRule(checkConflictOfInterest(getFundRole(context.caller, fundId)));

  const grantId = await createOnce(context, async (transaction, id) => {
    const nonprofit = await getRecipientFacts(transaction, nonprofit_id, today);
    const fund = await lockFund(transaction, fundId);
    enforceRule(checkGrantParties(fund, nonprofit) ?? checkClosingGrant(fund));

    const amount_minor = fund.available_minor;
    await transaction
      .insertInto('grants')
      .values({
        id,
        fund_id: fundId,
        nonprofit_id,
        amount_minor,
        purpose: 'General support',
        restriction: 'general',
        cause: nonprofit.causes[0] ?? 'other',
        status: 'submitted',
        submitted_at: getNow(context),
        submitted_on: today,
      })
      .execute();
    await fund.moveMoney('reserveGrant', [{ id, amount_minor }]);
    await recordActivity(transaction, context, {
      kind: 'grant.closing_entered',
      subjectId: id,
      fundId,
      details: { amount_minor },
      shouldAnnounce: true,
    });
  });
  return getGrant(context.db, grantId);
}
