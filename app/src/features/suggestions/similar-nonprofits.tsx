import type { NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import {
  suggestionEndpoints,
  type NonprofitIdentity,
} from '@philanthropy/core/suggestions/endpoints';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { getEligibilityChip } from '@/features/nonprofits/labels';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { useSelection } from '@/views/list-detail';

interface SimilarNonprofitsProps {
  title: string;
  identity: NonprofitIdentity;
  /** The nonprofit that `identity` describes, if it is on file. */
  excludedId?: string;
  renderAccessory?: (nonprofit: NonprofitSummary) => ReactNode;
}

/** The result of the duplicate check. Draws nothing when it finds none. */
export function SimilarNonprofits({
  title,
  identity,
  excludedId,
  renderAccessory,
}: SimilarNonprofitsProps): ReactNode {
  const { selectRecord } = useSelection();
  const { data } = useApiQuery(suggestionEndpoints.findSimilarNonprofits, identity, {
    placeholderData: keepPreviousData,
  });
  const nonprofits = data?.nonprofits.filter((nonprofit) => nonprofit.id !== excludedId) ?? [];
  if (nonprofits.length === 0) return null;

  return (
    <Section title={title}>
      {nonprofits.map((nonprofit) => (
        <ListRow
          key={nonprofit.id}
          isInline
          title={nonprofit.name}
          subtitle={nonprofit.registration_id ?? 'No registration on file'}
          status={getEligibilityChip(nonprofit)}
          accessory={renderAccessory?.(nonprofit)}
          onPress={() => selectRecord(nonprofit.id)}
        />
      ))}
    </Section>
  );
}
