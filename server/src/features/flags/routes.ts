import { flagEndpoints, type Flags } from '@philanthropy/core/flags/endpoints';
import { recordActivity } from '../../activity/record-activity';
import { readFlags } from '../../db/read-flags';
import { defineRoute } from '../../http/route';
import type { CallerContext } from '../../services';
import type { Feature } from '../feature';

function updateFlags(context: CallerContext, changes: Partial<Flags>): Promise<Flags> {
  return context.db.transaction().execute(async (transaction) => {
    // is_singleton keeps the statement valid when `changes` is empty.
    await transaction
      .updateTable('flags')
      .set({ ...changes, is_singleton: true })
      .execute();
    await recordActivity(transaction, context, { kind: 'flags.updated', details: changes });
    return readFlags(transaction);
  });
}

export const flagsFeature: Feature = {
  routes: [
    defineRoute(flagEndpoints.getFlags, ({ db }) => readFlags(db)),
    defineRoute(flagEndpoints.updateFlags, updateFlags),
  ],
};
