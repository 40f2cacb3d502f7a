import { favoriteEndpoints } from '@philanthropy/core/favorites/endpoints';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { RecommendButton } from '@/features/grants/recommend-button';
import { describeNonprofitRow } from '@/features/nonprofits/labels';
import { NonprofitDetail } from '@/features/nonprofits/nonprofit-detail';
import { Button } from '@/ui/button';
import { RecordBrowser } from '@/views/record-browser';
import { FavoriteButton } from './favorite-button';

export function FavoritesScreen(): ReactNode {
  const { getCauseLabel } = useCauses();
  const favorites = useApiList(favoriteEndpoints.listFavorites, {});
  return (
    <RecordBrowser
      title="Favorites"
      list={favorites}
      describeRow={(nonprofit) => ({
        ...describeNonprofitRow(nonprofit, getCauseLabel),
        accessory: (
          <>
            <RecommendButton isCompact nonprofit={nonprofit} />
            <FavoriteButton nonprofit={nonprofit} />
          </>
        ),
      })}
      renderDetail={(id) => <NonprofitDetail id={id} />}
      placeholder="Choose a favorite"
      empty={{
        icon: Star,
        title: 'No favorites yet',
        message: 'Star a nonprofit to keep it here for later.',
        children: <Button label="Discover nonprofits" onPress={() => router.push('/discover')} />,
      }}
    />
  );
}
