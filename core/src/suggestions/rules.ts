import type { UserRole } from '../api/access';
import type { Refusal } from '../api/refusal';

/** A suggestion writes to the shared register, and auditors only read. */
export function checkCanSuggest(user: { role: UserRole }): Refusal | undefined {
  return user.role === 'auditor' ? { error: 'forbidden' } : undefined;
}
