import { favoriteEndpoints } from '@philanthropy/core/favorites/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { findListedItem } from '@/api/find-listed-item';
import { useApiQuery } from '@/api/queries';
import { FavoriteButton } from '@/features/favorites/favorite-button';
import { canRecommend, useSelectedFund } from '@/features/funds/selected-fund';
import { GrantsSection } from '@/features/grants/grants-section';
import { RecommendButton } from '@/features/grants/recommend-button';
import { ShortlistButton } from '@/features/shortlist/shortlist-button';
import { ShortlistSection } from '@/features/shortlist/shortlist-section';
import { Row } from '@/ui/layout';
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
          {canRecommend(fund) && (
            <Row wrap align="flex-start">
              <RecommendButton nonprofit={nonprofit} />
              {nonprofit.vetted_on !== null && (
                <ShortlistButton fundId={fund.id} nonprofitId={id} />
              )}
            </Row>
          )}
          {fund && (
            <ShortlistSection fundId={fund.id} nonprofitId={id} canEdit={canRecommend(fund)} />
          )}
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
