import { usePathname } from 'expo-router';
import { useCommunitySummary } from '@/features/community/use-community-summary';
import { useFlags } from '@/features/flags/use-flags';
import { useMyFunds } from '@/features/funds/selected-fund';
import { useUnreadCount } from '@/features/notifications/use-unread-count';
import { useQueueCounts } from '@/features/queues/use-queue-counts';
import { useCurrentUser } from '@/session/current-user';
import { DESTINATIONS, type Destination } from './destinations';

export interface VisibleDestination extends Destination {
  isCurrent: boolean;
  count?: number;
}

function useCountsByHref(): Record<string, number | undefined> {
  const queues = useQueueCounts();
  const community = useCommunitySummary();
  return {
    '/community': community && community.unread_count + community.introduction_count,
    '/inbox': useUnreadCount(),
    '/staff/applications': queues?.applications,
    '/staff/funds': queues?.funds,
    '/staff/grants': queues && queues.grants + queues.payments,
    '/staff/nonprofits': queues?.vetting,
  };
}

/** The destinations that the user can open, with their badges. */
export function useDestinations(): VisibleDestination[] {
  const isMember = useCurrentUser().role === 'member';
  const hasFund = Boolean(useMyFunds().data?.length);
  const flags = useFlags();
  const counts = useCountsByHref();
  const pathname = usePathname();

  const destinations = DESTINATIONS.filter(({ group, flag }) => {
    if (flag && !flags[flag]) return false;
    if (group === 'Staff') return !isMember;
    return group !== 'Giving' || isMember || hasFund;
  });
  const current = destinations.findLast(
    ({ href, childPath }) =>
      pathname === href || pathname === childPath || pathname.startsWith(`${href}/`),
  );
  return destinations.map((destination) => ({
    ...destination,
    isCurrent: destination === current,
    count: counts[destination.href],
  }));
}
