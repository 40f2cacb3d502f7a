import type { SelectQueryBuilder } from 'kysely';
import { fetchPage, type PageOrder } from '../db/fetch-page';

const BATCH_SIZE = 1000;

/** Yields every row of `query` by keyset. No connection is held while the reader is slow. */
export async function* iterateRows<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  order: PageOrder,
): AsyncGenerator<Row> {
  let cursor: string | undefined;
  do {
    const page = await fetchPage(query, { cursor, limit: BATCH_SIZE }, order);
    yield* page.items;
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
}
