import type { NotificationCategory } from '@philanthropy/core/notifications/categories';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Landmark from 'lucide-react-native/icons/landmark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Sprout from 'lucide-react-native/icons/sprout';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Glyph } from '@/ui/icon';

export const CATEGORY_LABELS: Record<
  NotificationCategory,
  { label: string; description: string; icon: Glyph }
> = {
  account: {
    label: 'Membership',
    description: 'Your status and invitations. Security notices are always sent.',
    icon: UserRound,
  },
  fund: { label: 'Funds', description: 'Contributions, delegates and status', icon: Landmark },
  grants: {
    label: 'Grants',
    description: 'Recommendations, decisions and payments',
    icon: HandHeart,
  },
  impact: { label: 'Impact', description: 'What your grants achieved', icon: Sprout },
  community: { label: 'Community', description: 'Replies and introductions', icon: MessagesSquare },
  events: { label: 'Events', description: 'Invitations, seats and changes', icon: CalendarDays },
};
