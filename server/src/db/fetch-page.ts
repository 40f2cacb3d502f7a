import { compileSchema } from '@philanthropy/core/api/compile-schema';
import { DEFAULT_PAGE_SIZE, type Page, type PageInput } from '@philanthropy/core/api/page';
import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';
import * as schema from '@philanthropy/core/api/schema';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Database } from './connect';
import {
  prepareQuery,
  type Operand,
  type Placeholders,
  type PrepareOptions,
} from './prepare-query';

const KEY_SCHEMAS = {
  integer: schema.integer(),
  uuid: schema.uuid(),
  day: schema.day(),
  timestamp: schema.timestamp(),
  // Not schema.text(), which would trim the key.
  text: schema.defineSchema((joi) => joi.string().allow('').pattern(/\0/, { invert: true })),
};

export interface PageOrder {
  direction: 'asc' | 'desc';
  /** Non-null sort columns, most significant first, with their types. Together they are unique. */
  keys: Record<string, keyof typeof KEY_SCHEMAS>;
}

function parseCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

function decodeCursor(cursor: string, order: PageOrder): unknown[] {
  const values = parseCursor(cursor);
  return Object.values(order.keys).map((keyType, index): unknown => {
    const result = compileSchema(KEY_SCHEMAS[keyType]).validate(
      Array.isArray(values) ? values[index] : undefined,
    );
    if (result.error) {
      throw new RefusalError(
        createFieldRefusal('cursor', 'Use the next_cursor of the previous page.'),
      );
    }
    return result.value;
  });
}

export interface PageBounds {
  isAfterCursor: Expression<boolean>;
  /** One more than the page size. The extra row shows that a next page exists. */
  rowLimit: Operand<number>;
}

type KeyedRow<Row> = Row & { page_key: string };

function joinKeyColumns(order: PageOrder): Expression<unknown> {
  return sql.join(Object.keys(order.keys).map((column) => sql.ref(column)));
}

function buildCursorCondition(order: PageOrder, cursorKeys: unknown[]): Expression<boolean> {
  if (cursorKeys.length === 0) return sql.lit(true);
  const operator = sql.raw(order.direction === 'asc' ? '>' : '<');
  return sql`(${joinKeyColumns(order)}) ${operator} (${sql.join(cursorKeys)})`;
}

function limitToPage<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  order: PageOrder,
  { isAfterCursor, rowLimit }: PageBounds,
): SelectQueryBuilder<Tables, TableName, KeyedRow<Row>> {
  let pageQuery = query.select(
    sql<string>`json_build_array(${joinKeyColumns(order)})::text`.as('page_key'),
  );
  for (const column of Object.keys(order.keys)) {
    pageQuery = pageQuery.orderBy(sql.ref(column), order.direction);
  }
  return pageQuery.where(isAfterCursor).limit(rowLimit).$castTo();
}

function buildPage<Row>(rows: KeyedRow<Row>[], limit: number): Page<Row> {
  const lastKey = rows.length > limit ? rows[limit - 1]?.page_key : undefined;
  return {
    items: rows.slice(0, limit),
    next_cursor: lastKey ? Buffer.from(lastKey).toString('base64url') : null,
  };
}

/** Runs `query` for one page, by keyset, so that every page costs the same. */
export async function fetchPage<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageInput,
  order: PageOrder,
): Promise<Page<Row>> {
  const isAfterCursor = buildCursorCondition(order, cursor ? decodeCursor(cursor, order) : []);
  const pageQuery = limitToPage(query, order, { isAfterCursor, rowLimit: limit + 1 });
  return buildPage((await pageQuery.execute()) as KeyedRow<Row>[], limit);
}

/** `fetchPage` for a query that is built once, as in `prepareQuery`. */
export function preparePageQuery<
  Values extends Record<string, unknown>,
  Tables,
  TableName extends keyof Tables,
  Row,
>(
  buildQuery: (
    db: Database,
    values: Placeholders<Values>,
    bounds: PageBounds,
  ) => SelectQueryBuilder<Tables, TableName, Row>,
  order: PageOrder,
  options?: PrepareOptions,
): (db: Database, values: Values, page: PageInput) => Promise<Page<Row>> {
  // Each key of the cursor travels as a value with the name of its column.
  const columns = Object.keys(order.keys);
  const fetchRows = prepareQuery((db, values: Placeholders<Record<string, unknown>>) => {
    const bounds = {
      isAfterCursor: buildCursorCondition(
        order,
        columns.flatMap((column) => values[column] ?? []),
      ),
      rowLimit: sql<number>`${values.rowLimit}`,
    };
    return limitToPage(buildQuery(db, values as Placeholders<Values>, bounds), order, bounds);
  }, options);

  return async (db, values, { cursor, limit = DEFAULT_PAGE_SIZE }) => {
    const cursorKeys = cursor ? decodeCursor(cursor, order) : [];
    const cursorValues = Object.fromEntries(
      columns.map((column, index) => [column, cursorKeys[index]]),
    );
    return buildPage(
      await fetchRows(db, { ...values, ...cursorValues, rowLimit: limit + 1 }),
      limit,
    );
  };
}
