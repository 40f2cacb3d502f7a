import { favoriteEndpoints } from '@philanthropy/core/favorites/endpoints';
import { shortlistEndpoints, type ShortlistEntry } from '@philanthropy/core/shortlist/endpoints';
import { useAtom } from 'jotai';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useSelectedFund } from '@/features/funds/selected-fund';
import { createStoredAtom } from '@/platform/stored-atoms';
import { Tabs } from '@/ui/tabs';
import { Text } from '@/ui/text';
import { SavedNonprofitBrowser } from './saved-nonprofit-browser';

const TABS = [
  { value: 'favorites', label: 'Yours' },
  { value: 'shortlist', label: 'Fund’s shortlist' },
] as const;

const tabAtom = createStoredAtom<(typeof TABS)[number]['value']>('favorites-tab', 'favorites');

function FavoriteList({ tabs }: { tabs: ReactNode }): ReactNode {
  const favorites = useApiList(favoriteEndpoints.listFavorites, {});
  return (
    <SavedNonprofitBrowser
      tabs={tabs}
      list={favorites}
      empty={{
        icon: Star,
        title: 'No favorites yet',
        message: 'Star a nonprofit to keep it here for later.',
      }}
    />
  );
}

function renderLatestNote({ notes }: ShortlistEntry): ReactNode {
  const note = notes.at(-1);
  if (!note) return null;
  return (
    <Text variant="small" numberOfLines={2}>
      {note.author_name}: {note.body}
    </Text>
  );
}

function Shortlist({ tabs, fundId }: { tabs: ReactNode; fundId: string }): ReactNode {
  const entries = useApiList(shortlistEndpoints.listShortlist, { fund_id: fundId });
  return (
    <SavedNonprofitBrowser
      tabs={tabs}
      list={entries}
      renderNote={renderLatestNote}
      empty={{
        icon: ListChecks,
        title: 'Nothing on the shortlist yet',
        message:
          'This fund’s people share the shortlist and its notes. Add to it from a nonprofit’s page.',
      }}
    />
  );
}

export function FavoritesScreen(): ReactNode {
  const [tab, setTab] = useAtom(tabAtom);
  const fund = useSelectedFund();
  const tabs = fund && <Tabs options={TABS} value={tab} onChange={setTab} />;
  return fund && tab === 'shortlist' ? (
    <Shortlist key={fund.id} tabs={tabs} fundId={fund.id} />
  ) : (
    <FavoriteList tabs={tabs} />
  );
}
