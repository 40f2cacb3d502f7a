import { favoriteEndpoints } from '@philanthropy/core/favorites/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { findListedItem } from '@/api/find-listed-item';
import { useApiQuery } from '@/api/queries';
import { FavoriteButton } from '@/features/favorites/favorite-button';
import { canRecommend, useSelectedFund } from '@/features/funds/selected-fund';
import { GrantsSection } from '@/features/grants/grants-section';
import { RecommendButton } from '@/features/grants/recommend-button';
import { ShortlistButton } from '@/features/shortlist/shortlist-button';
import { ShortlistSection } from '@/features/shortlist/shortlist-section';
import { ButtonRow } from '@/ui/button-row';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/views/query-view';
import { NonprofitProfile } from './nonprofit-facts';

/** The fields that a search result lacks. */
const EMPTY_DETAILS = {
  description: '',
  impact_notes: '',
  vetting_expires_on: null,
  contact_email: null,
};

function findListedNonprofit(id: string): Nonprofit | undefined {
  const searchResult = findListedItem(nonprofitEndpoints.searchNonprofits, id);
  const favorite = findListedItem(favoriteEndpoints.listFavorites, id);
  return searchResult ? { ...EMPTY_DETAILS, ...favorite, ...searchResult } : favorite;
}

// Memoized, because the list beside it renders for every page that scrolling loads.
export const NonprofitDetail = memo(function NonprofitDetail({ id }: { id: string }): ReactNode {
  const fund = useSelectedFund();
  const nonprofitQuery = useApiQuery(
    nonprofitEndpoints.getNonprofit,
    { id },
    { placeholderData: () => findListedNonprofit(id) },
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
            <ButtonRow>
              <RecommendButton nonprofit={nonprofit} />
              {nonprofit.vetted_on !== null && (
                <ShortlistButton fundId={fund.id} nonprofitId={id} />
              )}
            </ButtonRow>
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
});
