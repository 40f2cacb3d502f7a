import type { InputOf } from '@philanthropy/core/api/endpoint';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { buildListOptions } from '@/api/query-options';
import { Button } from '@/ui/button';

interface SpellingCorrectionProps {
  /** The input of the list on screen, whose response carries the correction. */
  input: InputOf<typeof nonprofitEndpoints.searchNonprofits>;
  onAccept: (searchText: string) => void;
}

export function SpellingCorrection({ input, onAccept }: SpellingCorrectionProps): ReactNode {
  const { data } = useInfiniteQuery({
    ...buildListOptions(nonprofitEndpoints.searchNonprofits, input),
    enabled: false,
  });
  const correction = data?.pages[0]?.corrected_q;
  if (!correction) return null;
  return (
    <Button
      variant="filled"
      label={`Did you mean “${correction}”?`}
      onPress={() => onAccept(correction)}
    />
  );
}
