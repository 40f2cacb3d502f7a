import type { NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ApiList } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { RecommendButton } from '@/features/grants/recommend-button';
import { describeNonprofitRow } from '@/features/nonprofits/labels';
import { NonprofitDetail } from '@/features/nonprofits/nonprofit-detail';
import { Button } from '@/ui/button';
import type { EmptyStateProps } from '@/ui/empty-state';
import { RecordBrowser } from '@/views/record-browser';
import { FavoriteButton } from './favorite-button';

interface SavedNonprofitBrowserProps<Item> {
  tabs: ReactNode;
  list: ApiList<Item>;
  empty: EmptyStateProps;
  renderNote?: (item: Item) => ReactNode;
}

/** One tab of Favorites. */
export function SavedNonprofitBrowser<Item extends NonprofitSummary>({
  tabs,
  list,
  empty,
  renderNote,
}: SavedNonprofitBrowserProps<Item>): ReactNode {
  const { getCauseLabel } = useCauses();
  return (
    <RecordBrowser
      title="Favorites"
      toolbar={tabs}
      list={list}
      describeRow={(nonprofit) => ({
        ...describeNonprofitRow(nonprofit, getCauseLabel),
        children: renderNote?.(nonprofit),
        accessory: (
          <>
            <RecommendButton isCompact nonprofit={nonprofit} />
            <FavoriteButton nonprofit={nonprofit} />
          </>
        ),
      })}
      renderDetail={(id) => <NonprofitDetail id={id} />}
      empty={{
        ...empty,
        children: <Button label="Discover nonprofits" onPress={() => router.push('/discover')} />,
      }}
    />
  );
}
