import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Day } from '@philanthropy/core/calendar/day';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/connect';
import { prepareQuery, type Operand, type Placeholders } from '../../db/prepare-query';
import { getToday, type CallerContext, type Services } from '../../services';

export function isEligibleOn(day: Operand<Day>): RawBuilder<boolean> {
  return sql<boolean>`coalesce(nonprofits.eligible_until >= ${day}, false)`;
}

export function selectSummariesForUser(db: Database, userId: Operand<string>, today: Operand<Day>) {
  return db
    .selectFrom('nonprofits')
    .select([
      'nonprofits.id',
      'nonprofits.name',
      'registration_id',
      'country',
      'region',
      'causes',
      'themes',
      'vetted_on',
    ])
    .select([
      isEligibleOn(today).as('eligible'),
      sql<boolean>`EXISTS (
        SELECT FROM favorites WHERE user_id = ${userId} AND nonprofit_id = nonprofits.id
      )`.as('is_favorite'),
    ]);
}

export function selectNonprofitSummaries(context: CallerContext) {
  return selectSummariesForUser(context.db, context.caller.id, getToday(context));
}

export function selectNonprofits(context: CallerContext) {
  const contactEmail =
    context.caller.role === 'member' ? sql<string | null>`NULL` : sql<string | null>`contact_email`;
  return selectNonprofitSummaries(context).select([
    'description',
    'impact_notes',
    'eligible_until as vetting_expires_on',
    contactEmail.as('contact_email'),
  ]);
}

export function getNonprofit(context: CallerContext, { id }: { id: string }): Promise<Nonprofit> {
  return selectNonprofits(context)
    .where('nonprofits.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

const findRecipient = prepareQuery(
  (db, { nonprofitId, today }: Placeholders<{ nonprofitId: string; today: Day }>) =>
    db
      .selectFrom('nonprofits')
      .select(['name', 'causes', isEligibleOn(today).as('eligible')])
      .where('id', '=', nonprofitId),
  { isCombinable: true },
);

/** What the grant rules need to know about a recipient on `today`. */
export async function getRecipientFacts(
  db: Database,
  nonprofitId: string,
  today: Day,
): Promise<{ name: string; eligible: boolean; causes: string[] }> {
  const [recipient] = await findRecipient(db, { nonprofitId, today });
  if (!recipient) throw createNotFoundError();
  return recipient;
}

export async function getThemes({ db }: Services): Promise<{ themes: string[] }> {
  const rows = await db.selectFrom('themes').select('name').orderBy('name').execute();
  return { themes: rows.map((row) => row.name) };
}
