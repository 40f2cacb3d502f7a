import { Redirect, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePushNotifications } from '@/features/notifications/use-push-notifications';
import { useFocusRegion } from '@/platform/keyboard-navigation';
import { useIsKeyboardOpen } from '@/platform/on-screen-keyboard';
import { useCurrentUser } from '@/session/current-user';
import { ToastHost } from '@/ui/toast';
import { useLayout } from '@/ui/use-layout';
import { ConnectionBanner } from './connection-banner';
import { FundSwitcher } from './fund-switcher';
import { SideNavigation, TabBar } from './navigation-bars';
import { ScreenStack } from './screen-stack';
import { useDataRefresh } from './use-data-refresh';
import { SessionGate } from './session-gate';

function Shell(): ReactNode {
  const layout = useLayout();
  const user = useCurrentUser();
  const pathname = usePathname();
  const focusProps = useFocusRegion(pathname);
  // The tab bar would otherwise ride on top of the keyboard and take the form's room.
  const isKeyboardOpen = useIsKeyboardOpen();
  useDataRefresh();
  usePushNotifications();

  return (
    <View style={{ flex: 1, flexDirection: layout === 'phone' ? 'column' : 'row' }}>
      {layout !== 'phone' && <SideNavigation layout={layout} />}
      <View role="main" {...focusProps} style={{ flex: 1 }}>
        {layout === 'phone' && <FundSwitcher />}
        <ConnectionBanner />
        <ScreenStack />
        <ToastHost />
      </View>
      {layout === 'phone' && !isKeyboardOpen && <TabBar />}
      {user.role === 'member' && pathname.startsWith('/staff') && <Redirect href="/" />}
    </View>
  );
}

export function MemberLayout(): ReactNode {
  return (
    <SessionGate>
      <Shell />
    </SessionGate>
  );
}
