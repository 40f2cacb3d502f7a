import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { memberEndpoints } from '@philanthropy/core/members/endpoints';
import type { CurrentUser, User } from '@philanthropy/core/members/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from '../../db/connect';
import { buildContainsPattern } from '../../db/expressions';
import { fetchPage } from '../../db/fetch-page';
import type { Caller, Services } from '../../services';

export function getUser(db: Database, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function lockUser(transaction: Transaction, userId: string): Promise<User> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function getCurrentUser(
  { db, config }: Services,
  caller: Caller,
): Promise<CurrentUser> {
  return {
    ...(await getUser(db, caller.id)),
    time_zone: config.timeZone,
    second_factor: caller.secondFactor,
  };
}

export function searchUsers(
  { db }: Services,
  input: InputOf<typeof memberEndpoints.searchUsers>,
): Promise<Page<User>> {
  let query = db.selectFrom('users').selectAll();
  query = input.status
    ? query.where('status', '=', input.status)
    : query.where('status', 'not in', ['new', 'deleted']);
  if (input.q) {
    const pattern = buildContainsPattern(input.q);
    query = query.where((where) =>
      where('search_name', 'like', pattern).or('email', 'like', pattern),
    );
  }
  // Applications are a queue, so the oldest comes first.
  return fetchPage(query, input, {
    direction: input.status === 'pending' ? 'asc' : 'desc',
    keys: { sequence: 'integer' },
  });
}

/** The name of the user in `idColumn`. Staff who were added by address have none, and show as that. */
export function selectUserName(idColumn: string): RawBuilder<string | null> {
  return sql<string | null>`(
    SELECT coalesce(nullif(named.display_name, ''), named.email)
    FROM users named WHERE named.id = ${sql.ref(idColumn)}
  )`;
}
