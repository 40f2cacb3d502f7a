import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import Handshake from 'lucide-react-native/icons/handshake';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ComponentType } from 'react';
import { SecurityPane } from '@/features/auth/security-pane';
import { AdvisedFundsPane } from '@/features/delegates/advised-funds-pane';
import { DelegatesPane } from '@/features/delegates/delegates-pane';
import { GrantPreferencesPane } from '@/features/grants/grant-preferences-pane';
import { LeavingPane } from '@/features/leaving/leaving-pane';
import { NotificationPreferencesPane } from '@/features/notifications/preferences-pane';
import { SuccessionPane } from '@/features/succession/succession-pane';
import type { Glyph } from '@/ui/icon';
import { DevicesPane } from './devices-pane';
import { ProfilePane } from './profile-pane';

export interface SettingsPane {
  /** The pane's address is `/settings?id=ID`. */
  id: string;
  title: string;
  description: string;
  icon: Glyph;
  /** Draws its own Screen. */
  Pane: ComponentType;
  /** Listed only while the selected fund is the user's own. */
  isForOwner?: boolean;
}

/** In the order of the list. */
export const SETTINGS_PANES: readonly SettingsPane[] = [
  {
    id: 'profile',
    title: 'Profile',
    description: 'Your name, sector and region',
    icon: UserRound,
    Pane: ProfilePane,
  },
  {
    id: 'delegates',
    title: 'Delegates',
    description: 'Who helps with your fund',
    icon: UsersRound,
    Pane: DelegatesPane,
    isForOwner: true,
  },
  {
    id: 'grants',
    title: 'Recognition & sign-off',
    description: 'Your name on grants, and your say on them',
    icon: PenLine,
    Pane: GrantPreferencesPane,
    isForOwner: true,
  },
  {
    id: 'succession',
    title: 'Succession',
    description: 'Who carries on your fund',
    icon: TreeDeciduous,
    Pane: SuccessionPane,
    isForOwner: true,
  },
  {
    id: 'advised-funds',
    title: 'Funds you advise',
    description: 'Invitations and your roles',
    icon: Handshake,
    Pane: AdvisedFundsPane,
  },
  {
    id: 'notifications',
    title: 'Notifications',
    description: 'E-mail and push',
    icon: Bell,
    Pane: NotificationPreferencesPane,
  },
  {
    id: 'security',
    title: 'Sign-in & security',
    description: 'E-mail address and two-step sign-in',
    icon: ShieldCheck,
    Pane: SecurityPane,
  },
  {
    id: 'devices',
    title: 'Signed-in devices',
    description: 'Sign out a device from here',
    icon: MonitorSmartphone,
    Pane: DevicesPane,
  },
  {
    id: 'data',
    title: 'Your data',
    description: 'Download it, or delete your account',
    icon: Archive,
    Pane: LeavingPane,
  },
];
