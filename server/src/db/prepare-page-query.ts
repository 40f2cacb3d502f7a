import { DEFAULT_PAGE_SIZE, type Page, type PageInput } from '@philanthropy/core/api/page';
import type { Fields } from '@philanthropy/core/api/schema';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from './connect';
import {
  buildCursorCondition,
  buildPage,
  decodeCursor,
  limitToPage,
  type PageBounds,
  type PageOrder,
} from './fetch-page';
import { prepareQuery, type Placeholders, type PrepareOptions } from './prepare-query';
import { RenderedJson } from './rendered-json';

interface PageQueryOptions<Values> extends PrepareOptions<Values> {
  order: PageOrder;
  /** The fields of an item in the endpoint's output. No other column is sent. */
  itemFields: Fields;
}

export class RenderedPage<Item> extends RenderedJson<Page<Item>> {
  readonly isEmpty: boolean;

  constructor({ items, next_cursor }: Page<{ json: string }>) {
    const itemsText = items.map((item) => item.json).join();
    super(`{"items":[${itemsText}],"next_cursor":${JSON.stringify(next_cursor)}}`);
    this.isEmpty = items.length === 0;
  }
}

/**
 * `fetchPage` for the most frequent lists. The query is built once, as in `prepareQuery`, and
 * PostgreSQL writes the JSON, since parsing and serializing each field would double the work here.
 */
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
  { order, itemFields, skewedValueNames }: PageQueryOptions<NoInfer<Values>>,
): (db: Database, values: Values, page: PageInput) => Promise<RenderedPage<Row>> {
  // Each key of the cursor travels as a value with the name of its column.
  const keyColumns = Object.keys(order.keys);
  const itemColumns = sql.join(Object.keys(itemFields).map((name) => sql.ref(`page.${name}`)));

  const fetchRows = prepareQuery(
    (db, values: Placeholders<Record<string, unknown>>) => {
      const cursorKeys = keyColumns.flatMap((column) => values[column] ?? []);
      const bounds = {
        isAfterCursor: buildCursorCondition(order, cursorKeys),
        rowLimit: sql<number>`${values.rowLimit}`,
      };
      const rows = limitToPage(
        buildQuery(db, values as Placeholders<Values>, bounds),
        order,
        bounds,
      );
      return db
        .selectFrom(sql<{ page_key: string }>`${rows}`.as('page'))
        .crossJoinLateral(sql`(SELECT ${itemColumns})`.as('item'))
        .select(['page.page_key', sql<string>`row_to_json(item)::text`.as('json')]);
    },
    { skewedValueNames },
  );

  return async (db, values, { cursor, limit = DEFAULT_PAGE_SIZE }) => {
    const cursorKeys = cursor ? decodeCursor(cursor, order) : [];
    const cursorValues = Object.fromEntries(
      keyColumns.map((column, index) => [column, cursorKeys[index]]),
    );
    const rows = await fetchRows(db, { ...values, ...cursorValues, rowLimit: limit + 1 });
    return new RenderedPage(buildPage(rows, limit));
  };
}
