import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';
import type { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import type { Pool } from '@philanthropy/core/pools/schemas';
import { applyEdit } from '../../activity/apply-edit';
import { recordActivity } from '../../activity/record-activity';
import type { Database, Transaction } from '../../db/connect';
import { createOnce } from '../../db/create-once';
import type { CallerContext } from '../../services';
import { requireKnownCauses } from '../causes/queries';
import { lockPool } from './lock-pool';
import { getPool } from './pool-queries';

async function requireKnownReferences(
  db: Database,
  { causes, campaign_id }: Partial<Pick<Pool, 'causes' | 'campaign_id'>>,
): Promise<void> {
  await requireKnownCauses(db, 'causes', causes);
  if (!campaign_id) return;
  await db
    .selectFrom('campaigns')
    .select('id')
    .where('id', '=', campaign_id)
    .executeTakeFirstOrThrow(
      () => new RefusalError(createFieldRefusal('campaign_id', 'Choose one of the campaigns.')),
    );
}

/** A grant keeps the campaign that its pool had at submission, so the two must not diverge. */
async function requireNoGrants(transaction: Transaction, poolId: string): Promise<void> {
  const grant = await transaction
    .selectFrom('grants')
    .select('id')
    .where('pool_id', '=', poolId)
    .limit(1)
    .executeTakeFirst();
  if (!grant) return;
  throw new RefusalError(
    createFieldRefusal('campaign_id', 'This pool has grants, so its campaign can’t change.'),
  );
}

export async function createPool(
  context: CallerContext,
  input: InputOf<typeof poolEndpoints.createPool>,
): Promise<Pool> {
  await requireKnownReferences(context.db, input);
  const poolId = await createOnce(context, async (transaction, id) => {
    await transaction
      .insertInto('pools')
      .values({ ...input, id })
      .execute();
    await recordActivity(transaction, context, {
      kind: 'pool.created',
      subjectId: id,
      shouldAnnounce: true,
    });
  });
  return getPool(context, { id: poolId });
}

export async function updatePool(
  context: CallerContext,
  { id, ...changes }: InputOf<typeof poolEndpoints.updatePool>,
): Promise<Pool> {
  await requireKnownReferences(context.db, changes);

  await applyEdit(context, changes, async (transaction) => {
    const pool = await lockPool(transaction, id, 'exclusive');
    const { campaign_id = pool.campaign_id } = changes;
    if (campaign_id !== pool.campaign_id) await requireNoGrants(transaction, id);

    await transaction.updateTable('pools').set(changes).where('id', '=', id).execute();
    return { kind: 'pool.updated', subjectId: id };
  });
  return getPool(context, { id });
}
