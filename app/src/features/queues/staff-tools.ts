import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import Blend from 'lucide-react-native/icons/blend';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Handshake from 'lucide-react-native/icons/handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import Library from 'lucide-react-native/icons/library';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Presentation from 'lucide-react-native/icons/presentation';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import Sprout from 'lucide-react-native/icons/sprout';
import Tags from 'lucide-react-native/icons/tags';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { DirectoryLink } from '@/ui/link-directory';

/** Everything that the console links to, in order. */
export const STAFF_TOOLS: readonly DirectoryLink[] = [
  {
    group: 'Giving',
    href: '/staff/funds',
    label: 'Funds',
    description: 'Activate funds and record contributions',
    icon: Wallet,
  },
  {
    group: 'Giving',
    href: '/staff/grants',
    label: 'Grants',
    description: 'Review, pay and find grants',
    icon: HandCoins,
  },
  {
    group: 'Giving',
    href: '/staff/nonprofits',
    label: 'Nonprofits',
    description: 'Add, edit and vet nonprofits',
    icon: BadgeCheck,
  },
  {
    group: 'Giving',
    href: '/staff/suggestions',
    label: 'Suggestions',
    description: 'Vet the nonprofits that members ask for',
    icon: Lightbulb,
  },
  {
    group: 'Giving',
    href: '/staff/outcomes',
    label: 'Outcomes',
    description: 'Publish reports and ask for late ones',
    icon: Sprout,
  },
  {
    group: 'People',
    href: '/staff/applications',
    label: 'Applications',
    description: 'Approve new members',
    icon: UserCheck,
  },
  {
    group: 'People',
    href: '/staff/members',
    label: 'Members',
    description: 'Find, suspend and reinstate members',
    icon: Users,
  },
  {
    group: 'People',
    href: '/staff/groups',
    label: 'Groups',
    description: 'Make groups and choose their members',
    icon: MessagesSquare,
  },
  {
    group: 'People',
    href: '/staff/introductions',
    label: 'Introductions',
    description: 'Propose that two members meet',
    icon: Handshake,
  },
  {
    group: 'People',
    href: '/staff/moderation',
    label: 'Moderation',
    description: 'Review reported posts',
    icon: Flag,
  },
  {
    group: 'Books',
    href: '/staff/books',
    label: 'The books',
    description: 'See what the bank should hold',
    icon: Landmark,
  },
  {
    group: 'Books',
    href: '/staff/payments',
    label: 'Payment runs',
    description: 'Pay approved grants together',
    icon: Banknote,
  },
  {
    group: 'Books',
    href: '/staff/imports',
    label: 'Import',
    description: 'Bring records over from a spreadsheet',
    icon: FileUp,
  },
  {
    group: 'Books',
    href: '/staff/audit',
    label: 'Audit log',
    description: 'See who did what, and when',
    icon: ScrollText,
  },
  {
    group: 'Programme',
    href: '/staff/library',
    label: 'Library',
    description: 'Publish guides, case studies and videos',
    icon: Library,
  },
  {
    group: 'Programme',
    href: '/staff/workshops',
    label: 'Workshops',
    description: 'Plan a series and see who registered',
    icon: Presentation,
  },
  {
    group: 'Programme',
    href: '/staff/events',
    label: 'Events',
    description: 'Invite members and export guest lists',
    icon: CalendarDays,
  },
  {
    group: 'Programme',
    href: '/staff/pools',
    label: 'Campaigns & pools',
    description: 'Set shared goals and see the pledges',
    icon: Blend,
  },
  {
    group: 'Administration',
    href: '/staff/organisation',
    label: 'Organisation',
    description: 'Set legal details and pay-in instructions',
    icon: Building,
  },
  {
    group: 'Administration',
    href: '/staff/team',
    label: 'Team',
    description: 'Add staff and auditors',
    icon: ShieldUser,
  },
  {
    group: 'Administration',
    href: '/staff/causes',
    label: 'Causes',
    description: 'Extend the list of causes',
    icon: Tags,
  },
  {
    group: 'Administration',
    href: '/staff/features',
    label: 'Features',
    description: 'Switch Community, Pools and video',
    icon: ToggleRight,
  },
];
