import { flagEndpoints, type Flags } from '@philanthropy/core/flags/endpoints';
import { applyEdit } from '../../activity/apply-edit';
import { readFlags } from '../../db/flags';
import { defineRoute } from '../../http/route';
import type { CallerContext } from '../../services';
import type { Feature } from '../feature';

async function updateFlags(context: CallerContext, changes: Partial<Flags>): Promise<Flags> {
  await applyEdit(context, changes, async (transaction) => {
    await transaction.updateTable('flags').set(changes).execute();
    return { kind: 'flags.updated', details: changes };
  });
  return readFlags(context.db);
}

export const flagsFeature: Feature = {
  routes: [
    defineRoute(flagEndpoints.getFlags, ({ db }) => readFlags(db)),
    defineRoute(flagEndpoints.updateFlags, updateFlags),
  ],
};
