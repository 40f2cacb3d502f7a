import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import type { MyGroup, Post } from '@philanthropy/core/community/schemas';
import { formatCount } from '@philanthropy/core/text/format-count';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { AboutGroupButton } from './about-group-button';
import { Conversation } from './conversation';
import { ConversationBlock } from './conversation-block';
import { CONVERSATION_POLLING } from './polling';
import { PostView } from './post-view';
import { useCommunityRoute } from './use-community-route';
import { useMarkRead } from './use-mark-read';

function GroupHeader({ group }: { group: MyGroup }): ReactNode {
  return (
    <ConversationBlock>
      <Row justify="space-between">
        <Text variant="eyebrow" tone="brass">
          Private group · {formatCount(group.member_count, 'member')}
        </Text>
        <AboutGroupButton group={group} />
      </Row>
      <Text variant="name" headingLevel={1}>
        {group.name}
      </Text>
      {group.topic !== '' && <Text tone="muted">{group.topic}</Text>}
    </ConversationBlock>
  );
}

function ThreadPreview({ post, onOpen }: { post: Post; onOpen: () => void }): ReactNode {
  const label =
    post.reply_count === 0 ? 'Reply' : formatCount(post.reply_count, 'reply', 'replies');
  return (
    <PostView post={post}>
      <Row wrap>
        <Button variant="plain" icon={MessageCircle} label={label} onPress={onOpen} />
        {post.unread_reply_count > 0 && (
          <StatusChip tone="brass" label={`${post.unread_reply_count} new`} />
        )}
      </Row>
    </PostView>
  );
}

export function GroupPane({ groupId }: { groupId: string }): ReactNode {
  const { openConversation } = useCommunityRoute();
  const groupQuery = useApiQuery(
    communityEndpoints.getMyGroup,
    { id: groupId },
    CONVERSATION_POLLING,
  );
  const threads = useApiList(communityEndpoints.listThreads, { id: groupId }, CONVERSATION_POLLING);
  useMarkRead(communityEndpoints.markGroupRead, groupId, groupQuery.data?.unread_count);

  return (
    <QueryView query={groupQuery}>
      {(group) => (
        <Conversation
          groupId={groupId}
          list={threads}
          header={<GroupHeader group={group} />}
          renderItem={(post) => (
            <ThreadPreview post={post} onOpen={() => openConversation(groupId, post.id)} />
          )}
          empty={{
            title: 'No threads yet',
            message: 'Start one with a question, or with something you’ve learned.',
          }}
        />
      )}
    </QueryView>
  );
}
