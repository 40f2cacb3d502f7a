import type { FundRole } from '@philanthropy/core/api/access';
import { checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import { normalizeForSearch } from '@philanthropy/core/text/normalize-for-search';
import { sql } from 'kysely';
import type { ImportRun } from '../importer';
import { quoteText } from '../problems';
import type { RowReader } from '../tables/row-reader';
import { findSource } from '../tables/table';

const FUND_FIELDS = ['fund_id', 'fund_name', 'owner_email'] as const;

interface KnownFund {
  id: string;
  currency: string;
  /** The role of the member of staff who imports. */
  actor_role: FundRole | null;
}

/** Every fund under each text that can name it: its ID, reference, name and owner's address. */
async function indexFunds({ transaction, actor }: ImportRun): Promise<Map<string, KnownFund[]>> {
  const funds = await transaction
    .selectFrom('funds')
    .innerJoin('users', 'users.id', 'funds.owner_id')
    .select(['funds.id', 'funds.currency', 'funds.reference', 'funds.name', 'users.email'])
    .select(
      sql<FundRole | null>`(
        SELECT role FROM fund_access WHERE fund_id = funds.id AND user_id = ${actor.caller?.id ?? null}
      )`.as('actor_role'),
    )
    .where('funds.status', '<>', 'declined')
    .execute();

  const fundsByKey = new Map<string, KnownFund[]>();
  for (const fund of funds) {
    for (const key of new Set(
      [fund.id, fund.reference, fund.name, fund.email].map(normalizeForSearch),
    )) {
      fundsByKey.set(key, [...(fundsByKey.get(key) ?? []), fund]);
    }
  }
  return fundsByKey;
}

/** Returns a reader of a row's fund. Every cell that names a fund must name the same one. */
export async function createFundReader(
  run: ImportRun,
): Promise<(row: RowReader) => KnownFund | undefined> {
  const fundsByKey = await indexFunds(run);
  const fields = FUND_FIELDS.filter((field) => findSource(run.table, field));
  const isFundChosen = findSource(run.table, 'fund_id')?.value !== undefined;

  function describeProblem([fund, ...otherFunds]: KnownFund[]): string | undefined {
    if (!fund) return 'Say which fund this row belongs to.';
    if (otherFunds.length > 0)
      return 'Several funds match. Give both the fund’s name and its owner’s e-mail, or its reference.';
    return (
      checkConflictOfInterest(fund.actor_role) &&
      'You own or advise this fund, so a colleague has to import this.'
    );
  }

  return (row) => {
    let candidates: KnownFund[] | undefined;
    for (const field of fields) {
      const text = row.readOptional(field, String);
      if (text === undefined) continue;
      const matches = fundsByKey.get(normalizeForSearch(text)) ?? [];
      // Once a fund is chosen, a column can hold its former name, or something else called "Fund".
      if (matches.length === 0 && candidates && isFundChosen) continue;

      candidates = candidates?.filter((fund) => matches.includes(fund)) ?? matches;
      if (candidates.length > 0) continue;
      const message =
        matches.length === 0
          ? `No fund matches ${quoteText(text)}.`
          : `${quoteText(text)} belongs to another fund than the one given.`;
      row.addProblem(field, { message });
      return undefined;
    }

    const message = describeProblem(candidates ?? []);
    if (!message) return candidates?.[0];
    row.addProblem(fields[0] ?? 'fund_id', { message });
    return undefined;
  };
}
