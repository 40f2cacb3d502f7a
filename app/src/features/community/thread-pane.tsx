import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import type { Post } from '@philanthropy/core/community/schemas';
import type { ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { BackBar } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import { QueryView } from '@/views/query-view';
import { Conversation } from './conversation';
import { ConversationBlock } from './conversation-block';
import { CONVERSATION_POLLING } from './polling';
import { PostView } from './post-view';
import { useCommunityRoute } from './use-community-route';
import { useMarkRead } from './use-mark-read';

function ThreadHeader({ post }: { post: Post }): ReactNode {
  return (
    <>
      <ConversationBlock>
        <Text variant="eyebrow" tone="brass" headingLevel={1}>
          Thread in {post.group_name}
        </Text>
      </ConversationBlock>
      <PostView post={post} />
    </>
  );
}

function renderReply(reply: Post): ReactNode {
  return <PostView post={reply} />;
}

export function ThreadPane({
  groupId,
  threadId,
}: {
  groupId: string;
  threadId: string;
}): ReactNode {
  const { openConversation } = useCommunityRoute();
  const isPhone = useLayout() === 'phone';
  const postQuery = useApiQuery(communityEndpoints.getPost, { id: threadId }, CONVERSATION_POLLING);
  const replies = useApiList(
    communityEndpoints.listPosts,
    { id: groupId, parent_id: threadId },
    CONVERSATION_POLLING,
  );
  useMarkRead(communityEndpoints.markThreadRead, threadId, postQuery.data?.unread_reply_count);

  return (
    <>
      {!isPhone && <BackBar onPress={() => openConversation(groupId)} />}
      <QueryView query={postQuery}>
        {(post) => (
          <Conversation
            groupId={groupId}
            threadId={threadId}
            list={replies}
            header={<ThreadHeader post={post} />}
            renderItem={renderReply}
            empty={{ title: 'No replies yet', message: 'Yours can be the first.' }}
          />
        )}
      </QueryView>
    </>
  );
}
