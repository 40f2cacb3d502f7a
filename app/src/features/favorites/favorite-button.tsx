import { favoriteEndpoints } from '@philanthropy/core/favorites/endpoints';
import type { NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { sendRequest } from '@/api/send-request';
import { useOptimisticWrite } from '@/forms/use-optimistic-write';
import { useIsOnline } from '@/platform/connectivity';
import { IconButton } from '@/ui/button';

export function FavoriteButton({
  nonprofit: { id, name, is_favorite },
}: {
  nonprofit: NonprofitSummary;
}): ReactNode {
  const [isFavorite, setIsFavorite] = useOptimisticWrite(
    `favorite ${id}`,
    is_favorite,
    (shouldSave) =>
      sendRequest(shouldSave ? favoriteEndpoints.addFavorite : favoriteEndpoints.removeFavorite, {
        nonprofit_id: id,
      }),
  );
  const isOnline = useIsOnline();
  return (
    <IconButton
      icon={Star}
      tone={isFavorite ? 'brass' : 'muted'}
      isFilled={isFavorite}
      label={isFavorite ? `Remove ${name} from favorites` : `Add ${name} to favorites`}
      isDisabled={!isOnline}
      onPress={() => setIsFavorite(!isFavorite)}
    />
  );
}
