import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useFlags } from '@/features/flags/use-flags';
import { IntroductionBrowser } from '@/features/introductions/introduction-browser';
import { EmptyState } from '@/ui/empty-state';
import { Screen, type HeaderProps } from '@/ui/screen';
import { Tabs } from '@/ui/tabs';
import { RecordBrowser } from '@/views/record-browser';
import { BlockedPeopleButton } from './blocked-people-button';
import { GroupPane } from './group-pane';
import { CONVERSATION_POLLING } from './polling';
import { ThreadPane } from './thread-pane';
import { useCommunityRoute } from './use-community-route';
import { useCommunitySummary } from './use-community-summary';

const TITLE = 'Community';

function CommunityTabs(): ReactNode {
  const { tab, selectTab } = useCommunityRoute();
  const summary = useCommunitySummary();
  const tabs = [
    { value: 'groups', label: 'Groups', count: summary?.unread_count },
    { value: 'introductions', label: 'Introductions', count: summary?.introduction_count },
  ] as const;
  return <Tabs options={tabs} value={tab} onChange={selectTab} />;
}

function GroupBrowser(header: HeaderProps & { toolbar: ReactNode }): ReactNode {
  const { threadId, openConversation } = useCommunityRoute();
  const groups = useApiList(communityEndpoints.listMyGroups, {}, CONVERSATION_POLLING);
  return (
    <RecordBrowser
      {...header}
      list={groups}
      describeRow={(group) => ({
        title: group.name,
        subtitle: group.topic,
        count: group.unread_count,
        onPress: () => openConversation(group.id),
      })}
      renderDetail={(groupId) =>
        threadId ? (
          <ThreadPane key={threadId} groupId={groupId} threadId={threadId} />
        ) : (
          <GroupPane groupId={groupId} />
        )
      }
      placeholder="Choose a group"
      empty={{
        title: 'No groups yet',
        message: 'Groups are by invitation. Tell the advisory team what you’d like to talk about.',
      }}
    />
  );
}

export function CommunityScreen(): ReactNode {
  const { tab } = useCommunityRoute();
  if (!useFlags().community) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          title="Community is closed for now"
          message="Your groups and posts will be here when it reopens."
        />
      </Screen>
    );
  }
  const Browser = tab === 'groups' ? GroupBrowser : IntroductionBrowser;
  return <Browser title={TITLE} actions={<BlockedPeopleButton />} toolbar={<CommunityTabs />} />;
}
