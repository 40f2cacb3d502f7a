import { leavingEndpoints } from '@philanthropy/core/leaving/endpoints';
import { beforeAll, expect, test } from 'vitest';
import { readFund } from '../support/giving-factories';
import { findColumnsContaining } from '../support/search-database';
import { setUpTestApp } from '../support/set-up-test-app';
import { createMemberWithHistory } from './member-with-history';

const app = await setUpTestApp();
const MARKER = 'Quillfeather';

const { member, advisedFund } = await createMemberWithHistory(app, MARKER);
const columnsBeforeDeletion = await findColumnsContaining(app.db, MARKER);

beforeAll(async () => {
  await member.call(leavingEndpoints.deleteAccount, { email: member.email });
  await app.runJobs();
});

test('the search finds the personal details before the deletion', () => {
  expect(columnsBeforeDeletion).toEqual(
    expect.arrayContaining([
      'users.email',
      'posts.body',
      'notifications.body',
      'fund_access.invited_email',
      'push_tokens.token',
    ]),
  );
});

test('in all tables, only money records and invitations still hold a personal detail', async () => {
  expect(await findColumnsContaining(app.db, MARKER)).toEqual([
    'contributions.donor_name',
    'fund_access.invited_email',
    'funds.name',
    'funds.search_name',
    'grants.credited_as',
  ]);
});

test('only the unanswered invitation still holds the address', async () => {
  const accessRows = await app.db
    .selectFrom('fund_access')
    .select('user_id')
    .where('invited_email', '=', member.email)
    .execute();

  expect(await findColumnsContaining(app.db, member.email)).toEqual(['fund_access.invited_email']);
  expect(accessRows).toEqual([{ user_id: null }]);
});

test('only money records and the audit log still refer to the account', async () => {
  expect(await findColumnsContaining(app.db, member.id)).toEqual([
    'activity.actor_id',
    'activity.details',
    'activity.subject_id',
    'fund_access.user_id',
    'funds.owner_id',
    'grant_schedules.author_id',
    'grants.recommended_by',
    'pledge_amounts.pledged_by',
    'users.email',
    'users.id',
  ]);
});

test('a fund that the member advised keeps its figures', async () => {
  expect(await readFund(advisedFund)).toMatchObject({ balance_minor: 1500_00, paid_minor: 500_00 });
});
