/**
 * Round trips are most of the cost of posting a grant, and the fund stays locked during them. One
 * hand-written statement would avoid them, but would repeat the ledger's and the activity log's SQL.
 * Instead each module keeps its own query, and those that `awaitTogether` starts are sent as
 *
 *   WITH query_0 AS (INSERT INTO grants ...), query_1 AS (INSERT INTO ledger_movements ...) SELECT ...
 *
 * Only speed depends on this. Without `isCombinable`, the same queries run one after another.
 */
import DataLoader from 'dataloader';
import { CompiledQuery, type Kysely } from 'kysely';
import pg from 'pg';
import { getStatementName, nameStatement } from './statement-names';
import type { DB } from './tables';

function hasResultRows({ query }: CompiledQuery): boolean {
  return query.kind === 'SelectQueryNode' || 'returning' in query;
}

/** Makes each query a WITH clause, and selects an array that holds the rows of each. */
function buildCombinedText(queries: readonly CompiledQuery[]): string {
  let parameterCount = 0;
  const clauses = queries.map((query, index) => {
    // Kysely numbers the parameters of a query in the order of their appearance.
    const renumberedText = query.sql.replace(/\$\d+/g, () => `$${++parameterCount}`);
    return `query_${index} AS (${renumberedText})`;
  });
  const results = queries.map((query, index) =>
    hasResultRows(query) ? `ARRAY(SELECT query_${index} FROM query_${index})` : `'[]'::json`,
  );
  return `WITH ${clauses.join()} SELECT json_build_array(${results.join()}) AS results`;
}

const combinedTexts = new Map<string, string>();

async function executeAsOneStatement(
  transaction: Kysely<DB>,
  queries: readonly CompiledQuery[],
): Promise<unknown[][]> {
  const [firstQuery, secondQuery] = queries;
  if (firstQuery && !secondQuery) return [(await transaction.executeQuery(firstQuery)).rows];

  const textKey = queries.map((query) => getStatementName(query.sql) ?? query.sql).join();
  const text = combinedTexts.get(textKey) ?? buildCombinedText(queries);
  combinedTexts.set(textKey, text);
  nameStatement(text);

  const parameters = queries.flatMap((query) => query.parameters);
  const { rows } = await transaction.executeQuery<{ results: unknown[][] }>(
    CompiledQuery.raw(text, parameters),
  );
  return rows.flatMap((row) => row.results);
}

const loaders = new WeakMap<Kysely<DB>, DataLoader<CompiledQuery, unknown[]>>();

/** Sends `query` in one statement with the others that start in the same tick of `transaction`. */
export function executeCombined<Row>(
  transaction: Kysely<DB>,
  query: CompiledQuery<Row>,
): Promise<Row[]> {
  const loader =
    loaders.get(transaction) ??
    new DataLoader(
      (queries: readonly CompiledQuery[]) => executeAsOneStatement(transaction, queries),
      { cache: false },
    );
  loaders.set(transaction, loader);
  return loader.load(query) as Promise<Row[]>;
}

const IN_FAILED_TRANSACTION = '25P02';

/** After one statement of a transaction fails, every later one fails with this error. */
function isSecondaryError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === IN_FAILED_TRANSACTION;
}

/**
 * Awaits steps of one transaction. Those whose first queries are combinable share a round trip.
 * Unlike Promise.all, it rejects only once every step has ended, so none outlives the rollback.
 */
export async function awaitTogether<Steps extends readonly Promise<unknown>[] | []>(steps: Steps) {
  for (const result of await Promise.allSettled(steps)) {
    if (result.status === 'rejected' && !isSecondaryError(result.reason)) throw result.reason;
  }
  return Promise.all(steps);
}
