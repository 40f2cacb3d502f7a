import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import { causeEndpoints } from '@philanthropy/core/causes/endpoints';
import { useMemo } from 'react';
import { useApiQuery } from '@/api/queries';
import type { Option } from '@/ui/option';

interface Causes {
  causeOptions: Option[];
  getCauseLabel: (slug: string) => string;
}

// Shown only until the list of causes has loaded.
function guessLabel(slug: string): string {
  return slug.charAt(0).toUpperCase() + slug.slice(1).replaceAll('-', ' ');
}

export function useCauses(): Causes {
  const { data } = useApiQuery(causeEndpoints.getCauses, {}, { staleTime: MINUTE_MS });
  return useMemo(() => {
    const causes = data?.causes ?? [];
    return {
      causeOptions: causes.map(({ slug, label }) => ({ value: slug, label })),
      getCauseLabel: (slug) =>
        causes.find((cause) => cause.slug === slug)?.label ?? guessLabel(slug),
    };
  }, [data]);
}
