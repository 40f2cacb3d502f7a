import type { OutputOf } from '@philanthropy/core/api/endpoint';
import type { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ApiList } from '@/api/queries';
import { Button } from '@/ui/button';

type SearchPages = InfiniteData<OutputOf<typeof nonprofitEndpoints.searchNonprofits>>;

interface SpellingCorrectionProps {
  /** An empty search result. Its first page carries the correction. */
  list: ApiList<NonprofitSummary>;
  onAccept: (searchText: string) => void;
}

export function SpellingCorrection({ list, onAccept }: SpellingCorrectionProps): ReactNode {
  const correction = useQueryClient().getQueryData<SearchPages>(list.queryKey)?.pages[0]
    ?.corrected_q;
  if (!correction) return null;
  return (
    <Button
      variant="filled"
      label={`Did you mean “${correction}”?`}
      onPress={() => onAccept(correction)}
    />
  );
}
