import Eye from 'lucide-react-native/icons/eye';
import type { ComponentType } from 'react';
import type { Glyph } from '@/ui/icon';
import { DiscretionPane } from './discretion-pane';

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
    id: 'discretion',
    title: 'Discretion',
    description: 'Hide amounts on this device',
    icon: Eye,
    Pane: DiscretionPane,
  },
];
