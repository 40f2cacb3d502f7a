import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { signOut } from '@/session/session';
import { Button } from '@/ui/button';

async function signOutToHome(): Promise<void> {
  // The next person to sign in must not land on this user's last screen.
  router.replace('/');
  await signOut();
}

export function SignOutButton(): ReactNode {
  return <Button label="Sign out" onPress={signOutToHome} />;
}
