import { getDayInTimeZone, type Day } from '@philanthropy/core/calendar/day';
import type { CurrentUser } from '@philanthropy/core/members/schemas';
import { createContext, use } from 'react';

export const CurrentUserContext = createContext<CurrentUser | undefined>(undefined);

export function useCurrentUser(): CurrentUser {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser must be called inside SessionGate');
  return user;
}

/** True for staff, and false for auditors, who see the console and change nothing. */
export function useCanManage(): boolean {
  return useCurrentUser().role === 'staff';
}

/** Today in the organisation's time zone. */
export function useToday(): Day {
  return getDayInTimeZone(new Date(), useCurrentUser().time_zone);
}
