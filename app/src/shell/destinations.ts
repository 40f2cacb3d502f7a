import type { FlagName } from '@philanthropy/core/api/endpoint';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Blend from 'lucide-react-native/icons/blend';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Compass from 'lucide-react-native/icons/compass';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import UserCheck from 'lucide-react-native/icons/user-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Glyph } from '@/ui/icon';

export interface Destination {
  group: 'Staff' | 'Giving' | 'Network' | 'Account';
  href: string;
  label: string;
  /** For the rail and the tabs. */
  shortLabel?: string;
  icon: Glyph;
  flag?: FlagName;
  /** A screen without a link of its own, which counts as part of this section. */
  childPath?: string;
}

/** The sections of the navigation, in order. Other staff tools are listed in the console. */
export const DESTINATIONS: readonly Destination[] = [
  { group: 'Staff', href: '/staff', label: 'Console', icon: LayoutGrid },
  { group: 'Staff', href: '/staff/grants', label: 'Grants', icon: HandCoins },
  { group: 'Staff', href: '/staff/funds', label: 'Funds', icon: Wallet },
  { group: 'Staff', href: '/staff/nonprofits', label: 'Nonprofits', icon: BadgeCheck },
  { group: 'Staff', href: '/staff/applications', label: 'Applications', icon: UserCheck },
  { group: 'Giving', href: '/', label: 'Home', icon: House, childPath: '/fund-setup' },
  {
    group: 'Giving',
    href: '/fund',
    label: 'Fund & history',
    shortLabel: 'Fund',
    icon: Landmark,
    childPath: '/schedules',
  },
  { group: 'Giving', href: '/discover', label: 'Discover', icon: Compass, childPath: '/recommend' },
  { group: 'Giving', href: '/reports', label: 'Reports', icon: ChartPie },
  { group: 'Giving', href: '/favorites', label: 'Favorites', icon: Star },
  {
    group: 'Giving',
    href: '/pools',
    label: 'Campaigns & pools',
    shortLabel: 'Pools',
    icon: Blend,
    flag: 'pools',
  },
  { group: 'Network', href: '/learn', label: 'Learn', icon: BookOpen },
  {
    group: 'Network',
    href: '/community',
    label: 'Community',
    icon: MessagesSquare,
    flag: 'community',
  },
  { group: 'Network', href: '/events', label: 'Events', icon: CalendarDays },
  { group: 'Account', href: '/inbox', label: 'Inbox', icon: Inbox },
  { group: 'Account', href: '/settings', label: 'Settings', icon: Settings },
];
