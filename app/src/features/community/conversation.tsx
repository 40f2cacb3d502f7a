import type { LegendListRef } from '@legendapp/list/react-native';
import type { Post } from '@philanthropy/core/community/schemas';
import { useEffect, useRef, type ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { PagedList, type PagedListProps } from '@/views/paged-list';
import { Composer } from './composer';

interface ConversationProps extends PagedListProps<Post> {
  groupId: string;
  /** Without it, the composer starts a thread. */
  threadId?: string;
}

/** Posts above a composer. The list gives up its height to the keyboard, so the composer stays in view. */
export function Conversation({ groupId, threadId, ...listProps }: ConversationProps): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const sentPostIdRef = useRef<string>(undefined);
  const { data: posts, hasNextPage, isFetching, isError, fetchNextPage } = listProps.list;

  // Scrolls to the post that was just sent. A reply can be on a page that is not loaded yet.
  useEffect(() => {
    if (sentPostIdRef.current === undefined || !posts || isFetching || isError) return;
    const index = posts.findIndex((post) => post.id === sentPostIdRef.current);
    if (index === -1 && hasNextPage) {
      void fetchNextPage();
      return;
    }
    sentPostIdRef.current = undefined;
    if (index !== -1) void listRef.current?.scrollToIndex({ index, viewPosition: 1 });
  }, [posts, hasNextPage, isFetching, isError, fetchNextPage]);

  function rememberSentPost(post: Post): void {
    sentPostIdRef.current = post.id;
  }

  return (
    <>
      <Column fill gap="none" style={{ overflow: 'hidden' }}>
        <PagedList {...listProps} listRef={listRef} />
      </Column>
      <Composer groupId={groupId} threadId={threadId} onSent={rememberSentPost} />
    </>
  );
}
