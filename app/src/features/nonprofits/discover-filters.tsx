import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import { REGIONS } from '@philanthropy/core/geography/regions';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { createStoredAtom } from '@/platform/stored-atoms';
import { FilterBar, FilterSelect } from '@/ui/filter-select';
import { buildPlainOptions } from '@/ui/option';
import { SearchField } from '@/views/search-field';
import { COUNTRY_OPTIONS } from './labels';

type DiscoverFilterValues = Partial<Record<'q' | 'cause' | 'region' | 'country' | 'theme', string>>;

export const discoverFiltersAtom = createStoredAtom<DiscoverFilterValues>('discover-filters', {});

export function DiscoverFilters(): ReactNode {
  const [filters, setFilters] = useAtom(discoverFiltersAtom);
  const { causeOptions } = useCauses();
  const themes = useApiQuery(nonprofitEndpoints.getThemes, {}, { staleTime: MINUTE_MS }).data
    ?.themes;
  const selects = [
    { name: 'cause', label: 'Cause', options: causeOptions },
    { name: 'region', label: 'Region', options: buildPlainOptions(REGIONS) },
    { name: 'country', label: 'Country', options: COUNTRY_OPTIONS },
    { name: 'theme', label: 'Theme', options: buildPlainOptions(themes) },
  ] as const;

  return (
    <>
      <SearchField
        label="Search nonprofits"
        term={filters.q}
        onChange={(q) => setFilters({ ...filters, q })}
      />
      <FilterBar>
        {selects.map(({ name, ...select }) => (
          <FilterSelect
            key={name}
            {...select}
            value={filters[name]}
            onChange={(value) => setFilters({ ...filters, [name]: value })}
          />
        ))}
      </FilterBar>
    </>
  );
}
