import { createNotFoundError, RefusalError } from '@philanthropy/core/api/refusal';
import type { Introduction, MyIntroduction } from '@philanthropy/core/introductions/endpoints';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import type { CallerContext } from '../../services';
import { getIntroduction, getMyIntroduction, hasBlockBetween, isParty } from './queries';

type Answers = Pick<Introduction, 'from_id' | 'to_id' | 'consenting_ids'>;

/** Locks an introduction that is still proposed. With `partyId`, anyone else's is `not_found`. */
async function lockProposal(
  transaction: Transaction,
  id: string,
  partyId?: string,
): Promise<Answers> {
  let query = transaction.selectFrom('introductions').selectAll().where('id', '=', id);
  if (partyId) query = query.where(isParty(partyId));
  const introduction = await query.forNoKeyUpdate().executeTakeFirstOrThrow(createNotFoundError);

  if (introduction.status !== 'proposed') {
    const status = introduction.status === 'declined' ? 'closed' : introduction.status;
    throw new RefusalError({ error: 'invalid_transition', status });
  }
  return introduction;
}

async function saveAnswer(
  transaction: Transaction,
  id: string,
  changes: { status: Introduction['status']; consenting_ids?: string[] },
): Promise<void> {
  await transaction.updateTable('introductions').set(changes).where('id', '=', id).execute();
}

async function resolveStatus(
  transaction: Transaction,
  answers: Answers,
): Promise<Introduction['status']> {
  if (answers.consenting_ids.length < 2) return 'proposed';
  // A block takes effect only here: closing at the moment of the block would reveal who the other is.
  return (await hasBlockBetween(transaction, answers)) ? 'declined' : 'accepted';
}

export function acceptIntroduction(
  context: CallerContext,
  { id }: { id: string },
): Promise<MyIntroduction> {
  const { db, caller } = context;
  return db.transaction().execute(async (transaction) => {
    const proposal = await lockProposal(transaction, id, caller.id);
    const consenting_ids = [...new Set([...proposal.consenting_ids, caller.id])];
    const status = await resolveStatus(transaction, { ...proposal, consenting_ids });

    await saveAnswer(transaction, id, { status, consenting_ids });
    if (status === 'accepted') {
      await recordActivity(transaction, context, {
        kind: 'introduction.accepted',
        subjectId: id,
        shouldAnnounce: true,
      });
    }
    return getMyIntroduction(transaction, caller.id, id);
  });
}

export function declineIntroduction(
  { db, caller }: CallerContext,
  { id }: { id: string },
): Promise<MyIntroduction> {
  return db.transaction().execute(async (transaction) => {
    const proposal = await lockProposal(transaction, id, caller.id);
    const consenting_ids = proposal.consenting_ids.filter((userId) => userId !== caller.id);
    await saveAnswer(transaction, id, { status: 'declined', consenting_ids });
    return getMyIntroduction(transaction, caller.id, id);
  });
}

export function withdrawIntroduction(
  context: CallerContext,
  { id }: { id: string },
): Promise<Introduction> {
  return context.db.transaction().execute(async (transaction) => {
    await lockProposal(transaction, id);
    await saveAnswer(transaction, id, { status: 'declined' });
    await recordActivity(transaction, context, { kind: 'introduction.withdrawn', subjectId: id });
    return getIntroduction(transaction, id);
  });
}
