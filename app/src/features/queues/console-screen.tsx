import type { ReactNode } from 'react';
import { useCanManage } from '@/session/current-user';
import { LinkDirectory } from '@/ui/link-directory';
import { Screen } from '@/ui/screen';
import { GettingStarted } from './getting-started';
import { STAFF_TOOLS } from './staff-tools';
import { WaitingWork } from './waiting-work';

export function ConsoleScreen(): ReactNode {
  const canManage = useCanManage();
  return (
    <Screen
      isWide
      eyebrow={canManage ? 'Staff' : 'Auditor'}
      title="Console"
      subtitle={canManage ? undefined : 'You can read and export the records, and change nothing.'}
    >
      <GettingStarted />
      <WaitingWork />
      <LinkDirectory links={STAFF_TOOLS} />
    </Screen>
  );
}
