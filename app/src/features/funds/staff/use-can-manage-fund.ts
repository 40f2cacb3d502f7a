import { checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { useCanManage } from '@/session/current-user';

/** True for staff who neither own nor advise `fund`. */
export function useCanManageFund(fund: Fund): boolean {
  return useCanManage() && !checkConflictOfInterest(fund.my_role);
}
