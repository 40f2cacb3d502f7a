import type { ReportedOutcome } from '@philanthropy/core/reports/schemas';
import type { ReactNode } from 'react';
import { OutcomeGrid } from '@/features/reports/outcome-grid';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

export function ImpactFeed({ outcomes }: { outcomes: readonly ReportedOutcome[] }): ReactNode {
  return (
    <Section title="Latest impact">
      {outcomes.length > 0 ? (
        <OutcomeGrid outcomes={outcomes} />
      ) : (
        <Text tone="muted">
          When a nonprofit reports what your grant achieved, it appears here.
        </Text>
      )}
    </Section>
  );
}
