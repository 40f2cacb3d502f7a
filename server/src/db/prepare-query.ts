import { sql, type Compilable, type CompiledQuery, type Expression, type Kysely } from 'kysely';
import { executeCombined } from './combine-queries';
import { nameStatement } from './statement-names';
import type { DB } from './tables';

/** A value, or the placeholder that stands for it in a prepared query. */
export type Operand<Value> = Value | Expression<Value>;

/** Booleans and `undefined` stay as they are, so that a builder can branch on them. */
export type Placeholders<Values> = {
  [Name in keyof Values]: Values[Name] extends boolean | undefined
    ? Values[Name]
    : Expression<Exclude<Values[Name], undefined>> | Extract<Values[Name], undefined>;
};

export interface PrepareOptions<Values> {
  /** Values that can match nearly every row or none. With one of them, every run is planned anew. */
  skewedValueNames?: readonly (keyof Values & string)[];
  /**
   * Lets the query share a statement with others under `awaitTogether`. It then sees none of their
   * writes, and its rows travel as JSON, so a timestamp needs `formatTimestamp`.
   */
  isCombinable?: boolean;
}

class Placeholder {
  constructor(readonly valueName: string) {}
}

function isBranchValue(value: unknown): value is boolean | undefined {
  return value === undefined || typeof value === 'boolean';
}

/** Sorted, because a client chooses the order of the fields in its request body. */
function buildVariantKey(values: Record<string, unknown>): string {
  return Object.entries(values)
    .map(([name, value]) => (isBranchValue(value) ? `${name}=${value}` : name))
    .sort()
    .join();
}

function buildPlaceholders<Values extends object>(values: Values): Placeholders<Values> {
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    isBranchValue(value) ? value : sql.val(new Placeholder(name)),
  ]);
  return Object.fromEntries(entries) as Placeholders<Values>;
}

/**
 * For the queries of the most frequent requests. `buildQuery` runs once for each combination of
 * booleans and absent values, so everything that varies must reach it through `values`.
 * It should list its columns: a migration that changes `SELECT *` breaks a named statement.
 */
export function prepareQuery<Values extends Record<string, unknown>, Row>(
  buildQuery: (db: Kysely<DB>, values: Placeholders<Values>) => Compilable<Row>,
  { skewedValueNames = [], isCombinable }: PrepareOptions<NoInfer<Values>> = {},
): (db: Kysely<DB>, values: Values) => Promise<Row[]> {
  const variants = new Map<string, CompiledQuery<Row>>();

  function compileVariant(db: Kysely<DB>, values: Values, variantKey: string): CompiledQuery<Row> {
    const query = buildQuery(db, buildPlaceholders(values)).compile();
    variants.set(variantKey, query);
    const needsCustomPlan = skewedValueNames.some((name) => values[name] !== undefined);
    if (!needsCustomPlan) nameStatement(query.sql);
    return query;
  }

  return async (db, values) => {
    const variantKey = buildVariantKey(values);
    const query = variants.get(variantKey) ?? compileVariant(db, values, variantKey);
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.valueName] : parameter,
    );
    const boundQuery = { ...query, parameters };
    if (isCombinable && db.isTransaction) return executeCombined(db, boundQuery);
    return (await db.executeQuery<Row>(boundQuery)).rows;
  };
}
