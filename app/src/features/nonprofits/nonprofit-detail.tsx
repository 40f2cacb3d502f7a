import { favoriteEndpoints } from '@philanthropy/core/favorites/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { findListedItem } from '@/api/find-listed-item';
import { useApiQuery } from '@/api/queries';
import { FavoriteButton } from '@/features/favorites/favorite-button';
import { useSelectedFund } from '@/features/funds/selected-fund';
import { GrantsSection } from '@/features/grants/grants-section';
import { RecommendButton } from '@/features/grants/recommend-button';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/views/query-view';
import { NonprofitProfile } from './nonprofit-facts';

export function NonprofitDetail({ id }: { id: string }): ReactNode {
  const fund = useSelectedFund();
  const nonprofitQuery = useApiQuery(
    nonprofitEndpoints.getNonprofit,
    { id },
    { placeholderData: findListedItem(favoriteEndpoints.listFavorites, id) },
  );
  return (
    <QueryView query={nonprofitQuery}>
      {(nonprofit) => (
        <Screen
          isName
          eyebrow={nonprofit.region}
          title={nonprofit.name}
          actions={<FavoriteButton nonprofit={nonprofit} />}
        >
          <RecommendButton nonprofit={nonprofit} />
          <NonprofitProfile nonprofit={nonprofit} />
          {fund && (
            <GrantsSection
              title="Grants from this fund"
              fundId={fund.id}
              nonprofitId={id}
              onOpen={(grant) => router.push(`/fund?id=${grant.id}`)}
            />
          )}
        </Screen>
      )}
    </QueryView>
  );
}
