import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { usePalette } from '@/ui/theme';

export function NotFoundScreen(): ReactNode {
  return (
    <EmptyState title="There’s no such page" message="The link may be out of date.">
      <Button variant="filled" label="Go to Home" onPress={() => router.replace('/')} />
    </EmptyState>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View style={{ flex: 1, backgroundColor: usePalette().canvas }}>
      <EmptyState title="Something went wrong" message="Your fund and its records are safe.">
        <Button variant="filled" label="Retry" onPress={retry} />
      </EmptyState>
    </View>
  );
}
