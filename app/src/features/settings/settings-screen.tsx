import type { ReactNode } from 'react';
import { SignOutButton } from '@/features/auth/sign-out-button';
import { useCurrentUser } from '@/session/current-user';
import { Screen } from '@/ui/screen';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings" subtitle={useCurrentUser().email}>
      <SignOutButton />
    </Screen>
  );
}
