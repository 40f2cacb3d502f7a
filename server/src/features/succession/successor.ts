import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createFieldRefusal, enforceRule, RefusalError } from '@philanthropy/core/api/refusal';
import { checkFundAdmitsPeople } from '@philanthropy/core/delegates/rules';
import type { Succession, successionEndpoints } from '@philanthropy/core/succession/endpoints';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { getNow, type FundContext } from '../../services';
import { lockOwnedFund } from '../funds/lock-owned-fund';

export async function getSuccession({ db, caller, fundId }: FundContext): Promise<Succession> {
  const successor = await db
    .selectFrom('fund_successors')
    .leftJoin('users', (join) =>
      join.onRef('users.email', '=', 'fund_successors.email').on('users.status', '=', 'approved'),
    )
    .selectAll('fund_successors')
    .select('users.id as member_id')
    .where('fund_id', '=', fundId)
    .executeTakeFirst();
  if (!successor) return { successor: null };
  return { successor: caller.role === 'member' ? { ...successor, member_id: null } : successor };
}

export async function nameSuccessor(
  context: FundContext,
  { name, email, wishes = '' }: InputOf<typeof successionEndpoints.nameSuccessor>,
): Promise<Succession> {
  const { caller, fundId } = context;
  if (email === caller.email)
    throw new RefusalError(createFieldRefusal('email', 'Name someone other than yourself.'));

  await context.db.transaction().execute(async (transaction) => {
    enforceRule(checkFundAdmitsPeople(await lockOwnedFund(transaction, context)));
    const columns = { name, email, wishes, named_at: getNow(context) };
    await transaction
      .insertInto('fund_successors')
      .values({ fund_id: fundId, ...columns })
      .onConflict((conflict) => conflict.column('fund_id').doUpdateSet(columns))
      .execute();
    await recordActivity(transaction, context, {
      kind: 'successor.named',
      subjectId: fundId,
      fundId,
      shouldAnnounce: true,
    });
  });
  return getSuccession(context);
}

/** Returns the address of the successor that was deleted, if the fund had one. */
export async function deleteSuccessor(
  transaction: Transaction,
  fundId: string,
): Promise<string | undefined> {
  const successor = await transaction
    .deleteFrom('fund_successors')
    .where('fund_id', '=', fundId)
    .returning('email')
    .executeTakeFirst();
  return successor?.email;
}

export function removeSuccessor(context: FundContext): Promise<void> {
  const { fundId } = context;
  return context.db.transaction().execute(async (transaction) => {
    await lockOwnedFund(transaction, context);
    if (!(await deleteSuccessor(transaction, fundId))) return;
    await recordActivity(transaction, context, {
      kind: 'successor.removed',
      subjectId: fundId,
      fundId,
      shouldAnnounce: true,
    });
  });
}
