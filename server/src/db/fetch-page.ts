import { compileSchema } from '@philanthropy/core/api/compile-schema';
import { DEFAULT_PAGE_SIZE, type Page, type PageInput } from '@philanthropy/core/api/page';
import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';
import * as schema from '@philanthropy/core/api/schema';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Operand } from './prepare-query';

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

export function decodeCursor(cursor: string, order: PageOrder): unknown[] {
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

export function buildCursorCondition(order: PageOrder, cursorKeys: unknown[]): Expression<boolean> {
  if (cursorKeys.length === 0) return sql.lit(true);
  const operator = sql.raw(order.direction === 'asc' ? '>' : '<');
  return sql`(${joinKeyColumns(order)}) ${operator} (${sql.join(cursorKeys)})`;
}

export function limitToPage<Tables, TableName extends keyof Tables, Row>(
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

export function buildPage<Row>(rows: KeyedRow<Row>[], limit: number): Page<Row> {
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
