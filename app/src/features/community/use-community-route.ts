import { router, useLocalSearchParams } from 'expo-router';
import { useLayout } from '@/ui/use-layout';

type CommunityTab = 'groups' | 'introductions';

interface CommunityRoute {
  tab: CommunityTab;
  threadId: string | undefined;
  selectTab: (tab: CommunityTab) => void;
  /** Opens a group, or one of its threads. */
  openConversation: (groupId: string, threadId?: string) => void;
}

/** The tab and the thread are route parameters, so a notification can link to them. */
export function useCommunityRoute(): CommunityRoute {
  const params = useLocalSearchParams<{ tab?: string; thread?: string }>();
  const isPhone = useLayout() === 'phone';
  return {
    tab: params.tab === 'introductions' ? 'introductions' : 'groups',
    threadId: params.thread,
    selectTab: (tab) => router.setParams({ tab, id: undefined, thread: undefined }),
    openConversation: (id, thread) =>
      isPhone
        ? router.push({ pathname: '/community', params: { id, thread } })
        : router.setParams({ id, thread }),
  };
}
