import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import type { Insertable } from 'kysely';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { createOnce } from '../../db/create-once';
import type { DB } from '../../db/tables';
import type { CallerContext } from '../../services';
import { requireKnownCauses } from '../causes/queries';
import { recordVetting } from '../vetting/vet-nonprofits';
import { buildSearchText } from './derived-columns';
import { publishVocabulary } from './publish-vocabulary';
import { getNonprofit } from './queries';
import { canonicalizeRegion, getDefaultRegion } from './regions';

type NonprofitInput = InputOf<typeof nonprofitEndpoints.createNonprofit>;

function buildRow(input: Omit<NonprofitInput, 'eligible'>): Insertable<DB['nonprofits']> {
  const registration_id = input.registration_id || null;
  return {
    ...input,
    registration_id,
    region: input.region ? canonicalizeRegion(input.region) : getDefaultRegion(input.country),
    search_text: buildSearchText(input.name, registration_id),
  };
}

/** The new nonprofit waits for vetting. */
export async function insertNonprofit(
  transaction: Transaction,
  id: string,
  input: Omit<NonprofitInput, 'eligible'>,
): Promise<void> {
  await transaction
    .insertInto('nonprofits')
    .values({ ...buildRow(input), id })
    .execute();
}

/** `eligible` on a create or an edit counts as a vetting, with no basis or sanctions check recorded. */
async function applyEligibility(
  transaction: Transaction,
  context: CallerContext,
  id: string,
  eligible: boolean | undefined,
): Promise<void> {
  if (eligible === undefined) return;
  await recordVetting(transaction, context, {
    nonprofit_ids: [id],
    eligible,
    basis: '',
    sanctions_checked: false,
  });
}

export async function createNonprofit(
  context: CallerContext,
  { eligible, ...input }: NonprofitInput,
): Promise<Nonprofit> {
  await requireKnownCauses(context.db, 'causes', input.causes);

  const nonprofitId = await createOnce(context, async (transaction, id) => {
    await insertNonprofit(transaction, id, input);
    await recordActivity(transaction, context, {
      kind: 'nonprofit.created',
      subjectId: id,
    });
    await applyEligibility(transaction, context, id, eligible);
  });
  return getNonprofit(context, { id: nonprofitId });
}

export async function updateNonprofit(
  context: CallerContext,
  { id, eligible, ...changes }: InputOf<typeof nonprofitEndpoints.updateNonprofit>,
): Promise<Nonprofit> {
  await requireKnownCauses(context.db, 'causes', changes.causes);

  await context.db.transaction().execute(async (transaction) => {
    const current = await transaction
      .selectFrom('nonprofits')
      .select(['name', 'registration_id', 'country', 'region', 'causes'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    const hasMoved = changes.country !== undefined && changes.country !== current.country;
    const merged = {
      ...current,
      registration_id: current.registration_id ?? undefined,
      region: hasMoved ? undefined : current.region,
      ...changes,
    };

    await transaction
      .updateTable('nonprofits')
      .set(buildRow(merged))
      .where('id', '=', id)
      .execute();
    await publishVocabulary(transaction, [id]);
    await recordActivity(transaction, context, {
      kind: 'nonprofit.updated',
      subjectId: id,
      details: { fields: Object.keys(changes) },
    });
    await applyEligibility(transaction, context, id, eligible);
  });
  return getNonprofit(context, { id });
}
