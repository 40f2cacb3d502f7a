import type { ReactNode } from 'react';
import { LinkDirectory } from '@/ui/link-directory';
import { Screen } from '@/ui/screen';
import { STAFF_TOOLS } from './staff-tools';
import { useQueueCounts } from './use-queue-counts';

export function ConsoleScreen(): ReactNode {
  const counts = useQueueCounts();
  return (
    <Screen isWide eyebrow="Staff" title="Console">
      <LinkDirectory
        links={STAFF_TOOLS.map((tool) => ({ ...tool, count: tool.queue && counts?.[tool.queue] }))}
      />
    </Screen>
  );
}
