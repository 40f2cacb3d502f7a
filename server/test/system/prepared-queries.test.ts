import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { awaitTogether } from '../../src/db/combine-queries';
import { prepareQuery } from '../../src/db/prepare-query';
import { authenticateToken } from '../../src/http/authenticate';
import { createMember } from '../support/account-factories';
import { createFund, createGrant } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

const findCauses = prepareQuery(
  (db, { slug, label }) => {
    let query = db.selectFrom('causes').select('slug');
    if (slug) query = query.where('slug', '=', slug);
    if (label) query = query.where('label', '=', label);
    return query;
  },
  { isCombinable: true },
);
const insertCause = prepareQuery((db, row) => db.insertInto('causes').values(row), {
  isCombinable: true,
});

test('each run of a prepared query gets its own values', async () => {
  await findCauses(app.db, { slug: 'arts' });

  expect(await findCauses(app.db, { slug: 'sport' })).toEqual([{ slug: 'sport' }]);
});

test('another set of values builds another statement', async () => {
  await findCauses(app.db, { slug: 'arts', label: undefined });

  expect(await findCauses(app.db, { slug: undefined, label: 'Health' })).toEqual([
    { slug: 'health' },
  ]);
});

test('each of several combined queries gets its own rows', async () => {
  const results = await app.db
    .transaction()
    .execute((transaction) =>
      awaitTogether([
        findCauses(transaction, { slug: 'arts', label: 'Arts' }),
        insertCause(transaction, { slug: 'oceans', label: 'Oceans' }),
        findCauses(transaction, { slug: 'unknown' }),
        findCauses(transaction, { label: 'Sport' }),
      ]),
    );

  expect(results).toEqual([[{ slug: 'arts' }], [], [], [{ slug: 'sport' }]]);
});

test('a step that continues after another has failed is rolled back too', async () => {
  async function insertTwoCauses(transaction) {
    await insertCause(transaction, { slug: 'first', label: 'Rolled back' });
    await insertCause(transaction, { slug: 'second', label: 'Rolled back' });
  }

  let insertion;
  const result = app.db.transaction().execute((transaction) => {
    insertion = insertTwoCauses(transaction);
    return awaitTogether([Promise.reject(new Error('Refused')), insertion]);
  });

  await expect(result).rejects.toThrow('Refused');
  await insertion;
  expect(await findCauses(app.db, { label: 'Rolled back' })).toEqual([]);
});

test('the error that aborts a transaction is not masked by the steps that then fail', async () => {
  const result = app.db
    .transaction()
    .execute((transaction) =>
      awaitTogether([
        findCauses(transaction, { slug: 'arts' }),
        sql`SELECT 1 / 0`.execute(transaction),
      ]),
    );

  await expect(result).rejects.toThrow('division by zero');
});

test('requests that share a session query each get their own user', async () => {
  const accounts = [await createMember(app), app.staff, await createMember(app), app.staff];

  const callers = await Promise.all(accounts.map(({ token }) => authenticateToken(app, token)));

  expect(callers.map((caller) => caller.email)).toEqual(accounts.map((account) => account.email));
});

test('a revoked session is refused beside a valid one', async () => {
  const member = await createMember(app);
  await app.db.deleteFrom('sessions').where('user_id', '=', member.id).execute();

  const results = await Promise.allSettled(
    [member, app.staff].map(({ token }) => authenticateToken(app, token)),
  );

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});

test('a history page that PostgreSQL renders has the same grant as the serializer', async () => {
  const fund = await createFund(app, { balanceMinor: 1000_00 });
  const grant = await createGrant(app, fund, { purpose: 'Books, "maps" \\ café\n学校 🎒' });

  const { items } = await fund.owner.call(grantEndpoints.listGrants, {});

  expect(items).toEqual([grant]);
});

test('a timestamp that PostgreSQL renders is in UTC with milliseconds', async () => {
  const { submitted_at } = await createGrant(app, await createFund(app, { balanceMinor: 1000_00 }));

  expect(submitted_at).toBe(new Date(submitted_at).toISOString());
});
