import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { useAtom } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { FavoriteButton } from '@/features/favorites/favorite-button';
import { Button } from '@/ui/button';
import { RecordBrowser } from '@/views/record-browser';
import { useSearchTerm } from '@/views/use-search-term';
import { DiscoverFilters, discoverFiltersAtom } from './discover-filters';
import { describeNonprofitRow } from './labels';
import { NonprofitDetail } from './nonprofit-detail';

export function DiscoverScreen(): ReactNode {
  const [{ searchText, ...filters }, setFilters] = useAtom(discoverFiltersAtom);
  const { getCauseLabel } = useCauses();
  const input = { q: useSearchTerm(searchText), ...filters };
  const nonprofits = useApiList(nonprofitEndpoints.searchNonprofits, input);
  const isFiltered = Object.values(input).some(Boolean);
  const clearFilters = (): void => setFilters({});

  return (
    <RecordBrowser
      title="Discover"
      actions={isFiltered && <Button variant="plain" label="Clear" onPress={clearFilters} />}
      toolbar={<DiscoverFilters />}
      list={nonprofits}
      describeRow={(nonprofit) => ({
        ...describeNonprofitRow(nonprofit, getCauseLabel),
        accessory: <FavoriteButton nonprofit={nonprofit} />,
      })}
      renderDetail={(id) => <NonprofitDetail id={id} />}
      placeholder="Choose a nonprofit"
      empty={{
        icon: Search,
        title: 'No nonprofits match',
        message: 'Try a shorter name or fewer filters.',
        children: <Button label="Clear filters" onPress={clearFilters} />,
      }}
    />
  );
}
