import type { QueueCounts } from '@philanthropy/core/queues/endpoints';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import Blend from 'lucide-react-native/icons/blend';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import FileUp from 'lucide-react-native/icons/file-up';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Handshake from 'lucide-react-native/icons/handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import Library from 'lucide-react-native/icons/library';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Presentation from 'lucide-react-native/icons/presentation';
import Sprout from 'lucide-react-native/icons/sprout';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import Tags from 'lucide-react-native/icons/tags';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { DirectoryLink } from '@/ui/link-directory';

interface StaffTool extends DirectoryLink {
  group: 'Queues' | 'Books' | 'Programme' | 'Administration';
  queue?: keyof QueueCounts;
}

/** Everything that the console links to, in order. */
export const STAFF_TOOLS: readonly StaffTool[] = [
  {
    group: 'Queues',
    href: '/staff/applications',
    label: 'Applications',
    description: 'Approve new members',
    icon: UserCheck,
    queue: 'applications',
  },
  {
    group: 'Queues',
    href: '/staff/funds',
    label: 'Funds',
    description: 'Activate funds and record contributions',
    icon: Wallet,
    queue: 'funds',
  },
  {
    group: 'Queues',
    href: '/staff/grants',
    label: 'Grants',
    description: 'Review recommendations',
    icon: HandCoins,
    queue: 'grants',
  },
  {
    group: 'Queues',
    href: '/staff/nonprofits',
    label: 'Vetting',
    description: 'Vet, add and edit nonprofits',
    icon: BadgeCheck,
    queue: 'vetting',
  },
  {
    group: 'Queues',
    href: '/staff/suggestions',
    label: 'Suggestions',
    description: 'Vet the nonprofits that members ask for',
    icon: Lightbulb,
    queue: 'suggestions',
  },
  {
    group: 'Queues',
    href: '/staff/outcomes',
    label: 'Outcomes',
    description: 'Publish nonprofits’ reports, and ask for late ones',
    icon: Sprout,
    queue: 'outcome_reports',
  },
  {
    group: 'Queues',
    href: '/staff/moderation',
    label: 'Moderation',
    description: 'Review reported posts',
    icon: Flag,
    queue: 'moderation',
  },
  {
    group: 'Books',
    href: '/staff/books',
    label: 'The books',
    description: 'Bank totals, dormant funds and open data',
    icon: Landmark,
  },
  {
    group: 'Books',
    href: '/staff/payments',
    label: 'Payment runs',
    description: 'Export approved grants and mark them paid',
    icon: Banknote,
    queue: 'payments',
  },
  {
    group: 'Books',
    href: '/staff/imports',
    label: 'Import',
    description: 'Bring records over from a spreadsheet',
    icon: FileUp,
  },
  {
    group: 'Programme',
    href: '/staff/library',
    label: 'Library',
    description: 'Write and publish guides, case studies and videos',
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
    description: 'Edit them, see pledges and close a pool',
    icon: Blend,
  },
  {
    group: 'Programme',
    href: '/staff/groups',
    label: 'Groups',
    description: 'Make groups and choose their members',
    icon: MessagesSquare,
  },
  {
    group: 'Programme',
    href: '/staff/introductions',
    label: 'Introductions',
    description: 'Propose that two members meet',
    icon: Handshake,
  },
  {
    group: 'Administration',
    href: '/staff/members',
    label: 'Members',
    description: 'Find, suspend and reinstate',
    icon: Users,
  },
  {
    group: 'Administration',
    href: '/staff/organisation',
    label: 'Organisation',
    description: 'Legal details, pay-in instructions and controls',
    icon: Building,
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
    href: '/staff/team',
    label: 'Team',
    description: 'Staff and auditors',
    icon: ShieldUser,
  },
  {
    group: 'Administration',
    href: '/staff/audit',
    label: 'Audit log',
    description: 'Who did what, and when',
    icon: ScrollText,
  },
  {
    group: 'Administration',
    href: '/staff/features',
    label: 'Features',
    description: 'Switch Community, Pools and video',
    icon: ToggleRight,
  },
];
