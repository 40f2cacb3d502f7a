import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import { checkCanSuggest } from '@philanthropy/core/suggestions/rules';
import { useAtom } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { FavoriteButton } from '@/features/favorites/favorite-button';
import { useSelectedFund } from '@/features/funds/selected-fund';
import { MissionListHeader } from '@/features/mission-matches/mission-list-header';
import { MissionPane } from '@/features/mission-matches/mission-pane';
import { SuggestionPane } from '@/features/suggestions/suggestion-pane';
import { useCurrentUser } from '@/session/current-user';
import { Button } from '@/ui/button';
import { useSelection } from '@/views/list-detail';
import { RecordBrowser } from '@/views/record-browser';
import { DiscoverFilters, discoverFiltersAtom } from './discover-filters';
import { describeNonprofitRow } from './labels';
import { NonprofitDetail } from './nonprofit-detail';
import { SpellingCorrection } from './spelling-correction';

const SUGGESTION_PANE_ID = 'suggest';
const TOOLBAR = <DiscoverFilters />;

export function DiscoverScreen(): ReactNode {
  const [input, setFilters] = useAtom(discoverFiltersAtom);
  const { getCauseLabel } = useCauses();
  const { selectRecord } = useSelection();
  const fund = useSelectedFund();
  const canSuggest = !checkCanSuggest(useCurrentUser());
  const nonprofits = useApiList(nonprofitEndpoints.searchNonprofits, input);
  const isFiltered = Object.values(input).some(Boolean);
  const clearFilters = (): void => setFilters({});

  // This screen renders for every page that scrolling loads, so its costly parts are memoized.
  const placeholder = useMemo(
    () => (fund ? <MissionPane fund={fund} /> : 'Choose a nonprofit'),
    [fund],
  );
  const describeRow = useCallback(
    (nonprofit: NonprofitSummary) => ({
      ...describeNonprofitRow(nonprofit, getCauseLabel),
      accessory: <FavoriteButton nonprofit={nonprofit} />,
    }),
    [getCauseLabel],
  );

  function renderSuggestButton(label: string): ReactNode {
    if (!canSuggest) return null;
    return (
      <Button variant="plain" label={label} onPress={() => selectRecord(SUGGESTION_PANE_ID)} />
    );
  }

  function renderDetail(id: string): ReactNode {
    if (id !== SUGGESTION_PANE_ID) return <NonprofitDetail id={id} />;
    return (
      <SuggestionPane
        defaultValues={{ name: input.q, country: input.country, cause: input.cause }}
      />
    );
  }

  return (
    <RecordBrowser
      title="Discover"
      actions={
        isFiltered ? (
          <Button variant="plain" label="Clear" onPress={clearFilters} />
        ) : (
          renderSuggestButton('Suggest')
        )
      }
      toolbar={TOOLBAR}
      header={fund && !isFiltered ? <MissionListHeader fundId={fund.id} /> : undefined}
      list={nonprofits}
      describeRow={describeRow}
      shouldRecycleRows
      renderDetail={renderDetail}
      placeholder={placeholder}
      empty={{
        icon: Search,
        title: 'No nonprofits match',
        message: 'Try a shorter name or fewer filters, or ask us to vet the one you have in mind.',
        children: (
          <>
            <SpellingCorrection
              list={nonprofits}
              onAccept={(correction) => setFilters({ ...input, q: correction })}
            />
            <Button label="Clear filters" onPress={clearFilters} />
            {renderSuggestButton('Suggest a nonprofit')}
          </>
        ),
      }}
    />
  );
}
