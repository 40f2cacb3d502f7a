import {
  delegateEndpoints,
  type Delegate,
  type DelegateRole,
} from '@philanthropy/core/delegates/endpoints';
import { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import { createMember, type Account, type StaffedServer } from './account-factories';
import type { OwnedFund } from './giving-factories';

export function inviteDelegate(
  fund: OwnedFund,
  email: string,
  role: DelegateRole = 'view',
): Promise<Delegate> {
  return fund.owner.call(delegateEndpoints.inviteDelegate, { id: fund.id, email, role });
}

export async function listDelegates(fund: OwnedFund): Promise<Delegate[]> {
  return (await fund.owner.call(delegateEndpoints.listDelegates, { id: fund.id })).items;
}

/** The ID under which `fund` lists `account` as a delegate. */
export async function getDelegateId(fund: OwnedFund, account: Account): Promise<string> {
  const delegate = (await listDelegates(fund)).find(({ user_id }) => user_id === account.id);
  if (!delegate) throw new Error(`account ${account.id} is not a delegate of fund ${fund.id}`);
  return delegate.id;
}

export async function removeDelegate(fund: OwnedFund, account: Account): Promise<void> {
  await fund.owner.call(delegateEndpoints.removeDelegate, {
    id: await getDelegateId(fund, account),
  });
}

/** Makes a new member the owner. The previous owner loses access. */
export async function handOverFund(app: StaffedServer, fund: { id: string }): Promise<void> {
  await app.staff.call(successionEndpoints.handOverFund, {
    id: fund.id,
    new_owner_id: (await createMember(app)).id,
    reason: 'Retiring',
  });
}
