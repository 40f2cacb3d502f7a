import type { Grant } from '@philanthropy/core/grants/schemas';
import { outcomeEndpoints } from '@philanthropy/core/outcomes/endpoints';
import type { Outcome } from '@philanthropy/core/outcomes/schemas';
import type { ReactNode } from 'react';
import { useAllItems } from '@/api/queries';
import { useIsOnline } from '@/platform/connectivity';
import { formatLocalDay } from '@/platform/locale';
import { Column } from '@/ui/layout';
import { joinDetails } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { OutcomeEntry } from './outcome-entry';

const SOURCE_LABELS: Record<Outcome['source'], string> = {
  staff: 'Recorded by the advisory team',
  nonprofit: 'Reported by the nonprofit',
};

interface GrantOutcomesProps {
  grant: Grant;
  action?: ReactNode;
  renderControls?: (outcome: Outcome) => ReactNode;
}

/** The outcomes of a paid grant. */
export function GrantOutcomes({ grant, action, renderControls }: GrantOutcomesProps): ReactNode {
  const isOnline = useIsOnline();
  const outcomesQuery = useAllItems(outcomeEndpoints.listOutcomes, {
    fund_id: grant.fund_id,
    grant_id: grant.id,
  });
  // The rest of the grant is stored for offline reading, and the banner already says why this is not.
  if (!isOnline && !outcomesQuery.data) return null;

  function renderOutcome(outcome: Outcome): ReactNode {
    const caption = joinDetails(SOURCE_LABELS[outcome.source], formatLocalDay(outcome.reported_on));
    return (
      <Column key={outcome.id} gap="none">
        <OutcomeEntry outcome={outcome} caption={caption} />
        {renderControls?.(outcome)}
      </Column>
    );
  }

  return (
    <Section title="Outcomes" action={action}>
      <QueryView query={outcomesQuery}>
        {(outcomes) => (
          <Column gap="xl">
            {outcomes.length === 0 && (
              <Text tone="muted">What this grant achieved appears here once it’s reported.</Text>
            )}
            {outcomes.map(renderOutcome)}
          </Column>
        )}
      </QueryView>
    </Section>
  );
}
