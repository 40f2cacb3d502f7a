/** The caller of each function holds the lock of `lockOccasion`. */
import { enforceRule } from '@philanthropy/core/api/refusal';
import { checkOccasionOpen } from '@philanthropy/core/occasions/rules';
import type { Occasion, RsvpAnswer } from '@philanthropy/core/occasions/schemas';
import type { Transaction } from '../../db/connect';
import { getNow, type CallerContext } from '../../services';
import { advanceWaitlist } from './seats';

async function findAnswer(
  transaction: Transaction,
  occasionId: string,
  userId: string,
): Promise<RsvpAnswer | null> {
  const guest = await transaction
    .selectFrom('guests')
    .select('answer')
    .where('occasion_id', '=', occasionId)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return guest?.answer ?? null;
}

/**
 * Returns the answer as recorded. A request for a seat joins the end of the waitlist, which then
 * advances, so it cannot overtake anyone. A repeated request keeps its seat or its position.
 */
export async function recordAnswer(
  transaction: Transaction,
  context: CallerContext,
  occasion: Occasion,
  requestedAnswer: RsvpAnswer,
): Promise<RsvpAnswer | null> {
  enforceRule(checkOccasionOpen(occasion, getNow(context)));
  const userId = context.caller.id;
  const isDeclining = requestedAnswer === 'no';
  const currentAnswer = await findAnswer(transaction, occasion.id, userId);
  const hasRequestedSeat = currentAnswer === 'yes' || currentAnswer === 'waitlist';

  if (isDeclining || !hasRequestedSeat) {
    await transaction
      .insertInto('guests')
      .values({
        occasion_id: occasion.id,
        user_id: userId,
        answer: isDeclining ? 'no' : 'waitlist',
        answered_at: getNow(context),
      })
      .onConflict((conflict) =>
        conflict.columns(['occasion_id', 'user_id']).doUpdateSet(({ ref }) => ({
          answer: ref('excluded.answer'),
          answered_at: ref('excluded.answered_at'),
          sequence: ref('excluded.sequence'),
        })),
      )
      .execute();
  }
  await advanceWaitlist(transaction, context, occasion.id, userId);
  return findAnswer(transaction, occasion.id, userId);
}

/** Deletes the caller's answer and keeps their invitation, if they have one. */
export async function clearAnswer(
  transaction: Transaction,
  context: CallerContext,
  occasionId: string,
): Promise<void> {
  const key = { occasion_id: occasionId, user_id: context.caller.id };
  await transaction
    .deleteFrom('guests')
    .where((where) => where.and({ ...key, is_invited: false }))
    .execute();
  await transaction
    .updateTable('guests')
    .set({ answer: null, answered_at: null })
    .where((where) => where.and(key))
    .execute();
  await advanceWaitlist(transaction, context, occasionId);
}
