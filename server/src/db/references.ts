import { sql, type RawBuilder } from 'kysely';

/** `prefix` and the value of `sequenceColumn`, padded to at least six digits. */
function buildReference(prefix: string, sequenceColumn: string): RawBuilder<string> {
  return sql<string>`${sql.lit(prefix)} || to_char(${sql.ref(sequenceColumn)}, 'FM9999000000')`;
}

/** Identifies a grant on statements, bank transfers and in open data. It reveals no fund. */
export const GRANT_REFERENCE = buildReference('G-', 'grants.sequence');

export const RECEIPT_NUMBER = buildReference('R-', 'contributions.sequence');
