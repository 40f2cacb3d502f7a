import { REGIONS } from '@philanthropy/core/geography/regions';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { createStoredAtom } from '@/platform/stored-atoms';
import { FilterBar, FilterSelect } from '@/ui/filter-select';
import { buildPlainOptions } from '@/ui/option';
import { SearchInput } from '@/ui/text-input';
import { COUNTRY_OPTIONS } from './labels';

type DiscoverFilterValues = Partial<
  Record<'searchText' | 'cause' | 'region' | 'country' | 'theme', string>
>;

export const discoverFiltersAtom = createStoredAtom<DiscoverFilterValues>('discover-filters', {});

export function DiscoverFilters(): ReactNode {
  const [filters, setFilters] = useAtom(discoverFiltersAtom);
  const { causeOptions } = useCauses();
  const themes = useApiQuery(nonprofitEndpoints.getThemes, {}).data?.themes;
  const selects = [
    { name: 'cause', label: 'Cause', options: causeOptions },
    { name: 'region', label: 'Region', options: buildPlainOptions(REGIONS) },
    { name: 'country', label: 'Country', options: COUNTRY_OPTIONS },
    { name: 'theme', label: 'Theme', options: buildPlainOptions(themes) },
  ] as const;

  return (
    <>
      <SearchInput
        label="Search nonprofits"
        value={filters.searchText ?? ''}
        onChange={(searchText) => setFilters({ ...filters, searchText })}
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
