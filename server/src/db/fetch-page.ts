import { DEFAULT_PAGE_SIZE, type Page, type PageInput } from '@philanthropy/core/api/page';
import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';
import * as schema from '@philanthropy/core/api/schema';
import Joi from 'joi';
import { sql, type SelectQueryBuilder } from 'kysely';

const KEY_SCHEMAS = {
  integer: schema.integer(),
  uuid: schema.uuid(),
  day: schema.day(),
  timestamp: schema.timestamp(),
  // Not schema.text(), which would trim the key.
  text: { joi: Joi.string().allow('').pattern(/\0/, { invert: true }).required() },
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
    const result = KEY_SCHEMAS[keyType].joi.validate(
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

/** Runs `query` for one page, by keyset, so that every page costs the same. */
export async function fetchPage<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageInput,
  order: PageOrder,
): Promise<Page<Row>> {
  const columns = Object.keys(order.keys).map((column) => sql.ref(column));
  let pageQuery = query.select(
    sql<string>`json_build_array(${sql.join(columns)})::text`.as('page_key'),
  );
  for (const column of columns) pageQuery = pageQuery.orderBy(column, order.direction);
  if (cursor) {
    const operator = sql.raw(order.direction === 'asc' ? '>' : '<');
    pageQuery = pageQuery.where(
      sql<boolean>`(${sql.join(columns)}) ${operator} (${sql.join(decodeCursor(cursor, order))})`,
    );
  }

  const rows = (await pageQuery.limit(limit + 1).execute()) as (Row & { page_key: string })[];
  const lastKey = rows.length > limit ? rows[limit - 1]?.page_key : undefined;
  return {
    items: rows.slice(0, limit),
    next_cursor: lastKey ? Buffer.from(lastKey).toString('base64url') : null,
  };
}
