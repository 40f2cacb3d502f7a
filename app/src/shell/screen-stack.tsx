import { Stack } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { memo, type ReactNode } from 'react';
import { usePalette } from '@/ui/theme';
import { DESTINATIONS } from './destinations';

interface StackRoute {
  key: string;
  name: string;
  params?: object;
}

function isSectionRoot({ name, params = {} }: StackRoute): boolean {
  const href = `/${name.replace(/\/?index$/, '')}`;
  return DESTINATIONS.some((destination) => destination.href === href) && !('id' in params);
}

/** Sections stay in the history for Back, but an earlier one is unmounted so that it stops fetching. */
function SectionScope({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactNode {
  const isInCurrentSection = useNavigationState(({ routes }) => {
    const routeIndex = routes.findIndex((route) => route.key === routeKey);
    const laterRoutes = routeIndex === -1 ? [] : routes.slice(routeIndex + 1);
    return !laterRoutes.some((route) =>
      isSectionRoot(route.name === routes[routeIndex]?.name ? route : { ...route, params: {} }),
    );
  });
  return isInCurrentSection ? children : null;
}

export const ScreenStack = memo(function ScreenStack(): ReactNode {
  const palette = usePalette();
  return (
    <Stack
      screenLayout={({ route, children }) => (
        <SectionScope routeKey={route.key}>{children}</SectionScope>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: palette.canvas },
        ...(isSectionRoot(route) && { animation: 'none', gestureEnabled: false }),
      })}
    />
  );
});
