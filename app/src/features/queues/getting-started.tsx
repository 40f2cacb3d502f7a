import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';
import { Panel } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { useSetupSteps } from './use-setup-steps';

/** What a new installation, or a new colleague, has left to do. */
export function GettingStarted(): ReactNode {
  const steps = useSetupSteps();
  const remainingSteps = steps.filter((step) => !step.isDone);
  if (remainingSteps.length === 0) return null;
  const doneCount = steps.length - remainingSteps.length;

  return (
    <Panel>
      <Section title="Getting started">
        {remainingSteps.map(({ title, subtitle, href }) => (
          <ListRow
            key={href}
            isInline
            icon={Circle}
            title={title}
            subtitle={subtitle}
            onPress={() => router.push(href)}
          />
        ))}
        {doneCount > 0 && (
          <StatusChip tone="positive" label={`${doneCount} of ${steps.length} done`} />
        )}
      </Section>
    </Panel>
  );
}
