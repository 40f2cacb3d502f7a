import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Day } from '@philanthropy/core/calendar/day';
import type { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import { sql, type Insertable } from 'kysely';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import type { DB } from '../../db/tables';
import { getToday, type CallerContext } from '../../services';
import { requireKnownCauses } from '../causes/queries';
import { buildSearchText, buildVettingColumns } from './derived-columns';
import { getNonprofit } from './queries';
import { canonicalizeRegion, getDefaultRegion } from './regions';

type NonprofitInput = InputOf<typeof nonprofitEndpoints.createNonprofit>;

function buildRow(
  { eligible, ...input }: NonprofitInput,
  today: Day,
): Insertable<DB['nonprofits']> {
  const registration_id = input.registration_id || null;
  return {
    ...input,
    ...(eligible === undefined ? {} : buildVettingColumns(eligible, today)),
    registration_id,
    region: input.region ? canonicalizeRegion(input.region) : getDefaultRegion(input.country),
    search_text: buildSearchText(input.name, registration_id),
  };
}

/** Adds the themes of those `nonprofitIds` that are vetted to the theme filter. */
export async function publishThemes(
  transaction: Transaction,
  nonprofitIds: readonly string[],
): Promise<void> {
  await sql`
    INSERT INTO themes
    SELECT DISTINCT unnest(themes) FROM nonprofits
    WHERE id = ANY(${nonprofitIds}) AND vetted_on IS NOT NULL ORDER BY 1
    ON CONFLICT DO NOTHING
  `.execute(transaction);
}

export async function createNonprofit(
  context: CallerContext,
  input: NonprofitInput,
): Promise<Nonprofit> {
  await requireKnownCauses(context.db, 'causes', input.causes);

  const nonprofit = await context.db.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('nonprofits')
      .values(buildRow(input, getToday(context)))
      .returning('id')
      .executeTakeFirstOrThrow();
    await publishThemes(transaction, [id]);
    await recordActivity(transaction, context, {
      kind: 'nonprofit.created',
      subjectId: id,
      details: { eligible: input.eligible },
    });
    return { id };
  });
  return getNonprofit(context, nonprofit);
}

export async function updateNonprofit(
  context: CallerContext,
  { id, ...changes }: InputOf<typeof nonprofitEndpoints.updateNonprofit>,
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
      .set(buildRow(merged, getToday(context)))
      .where('id', '=', id)
      .execute();
    await publishThemes(transaction, [id]);
    await recordActivity(transaction, context, {
      kind: 'nonprofit.updated',
      subjectId: id,
      details: { fields: Object.keys(changes), eligible: changes.eligible },
    });
  });
  return getNonprofit(context, { id });
}
