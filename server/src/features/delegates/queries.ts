import type { Page, PageInput } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Delegate, DelegateRole, Invitation } from '@philanthropy/core/delegates/endpoints';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { fetchPage, type PageOrder } from '../../db/fetch-page';
import type { CallerContext, FundContext, Services } from '../../services';
import { getUser } from '../members/queries';

const OLDEST_FIRST: PageOrder = { direction: 'asc', keys: { 'fund_access.sequence': 'integer' } };

/** Delegates and invitations. The owner's own row is never among them. */
function selectDelegatedAccess(db: Database) {
  return db
    .selectFrom('fund_access')
    .selectAll('fund_access')
    .select(sql<boolean>`fund_access.user_id IS NOT NULL`.as('accepted'))
    .where('fund_access.role', '<>', 'owner')
    .$narrowType<{ role: DelegateRole; invited_email: string }>();
}

function selectDelegates(db: Database) {
  return selectDelegatedAccess(db)
    .leftJoin('users', 'users.id', 'fund_access.user_id')
    .select('users.display_name');
}

export function getDelegate(db: Database, accessId: string): Promise<Delegate> {
  return selectDelegates(db)
    .where('fund_access.id', '=', accessId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listDelegates(
  { db, fundId }: FundContext,
  input: PageInput,
): Promise<Page<Delegate>> {
  const query = selectDelegates(db).where('fund_access.fund_id', '=', fundId);
  return fetchPage(query, input, OLDEST_FIRST);
}

/** The invitations that `user` has accepted or can still answer. */
export function selectInvitations(db: Database, user: { id: string; email: string }) {
  return selectDelegatedAccess(db)
    .innerJoin('funds', 'funds.id', 'fund_access.fund_id')
    .innerJoin('users as owners', 'owners.id', 'funds.owner_id')
    .select(['funds.name as fund_name', 'owners.display_name as owner_name'])
    .where((where) =>
      where('fund_access.user_id', '=', user.id).or(
        where.and([
          where('fund_access.user_id', 'is', null),
          where('fund_access.invited_email', '=', user.email),
          where('fund_access.is_declined', '=', false),
          where('funds.status', '<>', 'declined'),
        ]),
      ),
    );
}

export function listInvitations(
  { db, caller }: CallerContext,
  input: PageInput,
): Promise<Page<Invitation>> {
  const query = selectInvitations(db, caller).where('fund_access.user_id', 'is', null);
  return fetchPage(query, input, OLDEST_FIRST);
}

export async function listUserInvitations(
  { db }: Services,
  { id, ...page }: PageInput & { id: string },
): Promise<Page<Invitation>> {
  return fetchPage(selectInvitations(db, await getUser(db, id)), page, OLDEST_FIRST);
}
