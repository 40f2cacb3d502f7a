import type { UserStatus } from '../api/access';
import { createFieldRefusal, type Refusal } from '../api/refusal';

/** Whether the member of staff `staffId` can make `newOwner` the owner of `fund`. */
export function checkNewOwner(
  fund: { owner_id: string },
  newOwner: { id: string; status: UserStatus },
  staffId: string,
): Refusal | undefined {
  if (newOwner.id === fund.owner_id)
    return createFieldRefusal('new_owner_id', 'This member already owns the fund.');
  if (newOwner.id === staffId)
    return createFieldRefusal('new_owner_id', 'Only a colleague can hand a fund over to you.');
  if (newOwner.status !== 'approved')
    return createFieldRefusal('new_owner_id', 'Choose an approved member.');
  return undefined;
}
