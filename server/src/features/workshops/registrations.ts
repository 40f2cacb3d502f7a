import { RefusalError } from '@philanthropy/core/api/refusal';
import type { Workshop } from '@philanthropy/core/workshops/endpoints';
import type { CallerContext } from '../../services';
import { clearAnswer, recordAnswer } from '../occasions/answers';
import { getWorkshop, lockWorkshop } from './queries';

export async function createRegistration(
  context: CallerContext,
  { id }: { id: string },
): Promise<Workshop> {
  await context.db.transaction().execute(async (transaction) => {
    const workshop = await lockWorkshop(transaction, context.caller, id);
    const answer = await recordAnswer(transaction, context, workshop, 'yes');
    // A workshop has no waitlist, so the refusal rolls the answer back.
    if (answer !== 'yes') throw new RefusalError({ error: 'occasion_full' });
  });
  return getWorkshop(context, { id });
}

export async function cancelRegistration(
  context: CallerContext,
  { id }: { id: string },
): Promise<Workshop> {
  await context.db.transaction().execute(async (transaction) => {
    await lockWorkshop(transaction, context.caller, id);
    await clearAnswer(transaction, context, id);
  });
  return getWorkshop(context, { id });
}
