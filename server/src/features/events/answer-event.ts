import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { canAnswerEvent } from '@philanthropy/core/events/rules';
import type { Rsvp } from '@philanthropy/core/events/schemas';
import type { CallerContext } from '../../services';
import { clearAnswer, recordAnswer } from '../occasions/answers';
import { lockEvent } from './queries';

export function answerEvent(
  context: CallerContext,
  { id, answer }: InputOf<typeof eventEndpoints.answerEvent>,
): Promise<Rsvp> {
  return context.db.transaction().execute(async (transaction) => {
    const event = await lockEvent(transaction, context.caller, id);
    if (!canAnswerEvent(event)) throw createNotFoundError();
    return { event_id: id, answer: await recordAnswer(transaction, context, event, answer) };
  });
}

export function deleteAnswer(context: CallerContext, { id }: { id: string }): Promise<Rsvp> {
  return context.db.transaction().execute(async (transaction) => {
    await lockEvent(transaction, context.caller, id);
    await clearAnswer(transaction, context, id);
    return { event_id: id, answer: null };
  });
}
