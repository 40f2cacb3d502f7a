import {
  communityStaffEndpoints,
  type ModerationFilter,
} from '@philanthropy/core/community/staff-endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { QueueBrowser } from '@/features/queues/queue-browser';
import { useQueueCounts } from '@/features/queues/use-queue-counts';
import { useQueueFilter } from '@/features/queues/use-queue-filter';
import type { EmptyStateProps } from '@/ui/empty-state';
import { describePostRow } from './describe-post';
import { PostReview } from './post-review';

const EMPTY_STATES: Record<ModerationFilter, EmptyStateProps> = {
  reported: { title: 'Nothing to review', message: 'Posts that members report appear here.' },
  hidden: { title: 'Nothing is hidden', message: 'Posts that you hide can be restored from here.' },
  all: { title: 'No posts yet', message: 'Posts from every group appear here, latest first.' },
};

export function ModerationScreen(): ReactNode {
  const tabs = [
    { value: 'reported', label: 'Reported', count: useQueueCounts()?.moderation },
    { value: 'hidden', label: 'Hidden' },
    { value: 'all', label: 'All posts' },
  ] as const;
  const { tab: filter, toolbar } = useQueueFilter(tabs);
  const posts = useApiList(communityStaffEndpoints.listModeratedPosts, { filter });

  return (
    <QueueBrowser
      title="Moderation"
      backHref="/staff"
      toolbar={toolbar}
      list={posts}
      listKey={filter}
      describeRow={describePostRow}
      renderDetail={(id) => <PostReview id={id} />}
      empty={EMPTY_STATES[filter]}
    />
  );
}
