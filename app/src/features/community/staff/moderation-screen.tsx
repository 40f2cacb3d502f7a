import {
  communityStaffEndpoints,
  type ModerationFilter,
} from '@philanthropy/core/community/staff-endpoints';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useQueueCounts } from '@/features/queues/use-queue-counts';
import { createStoredAtom } from '@/platform/stored-atoms';
import type { EmptyStateProps } from '@/ui/empty-state';
import { Tabs } from '@/ui/tabs';
import { RecordBrowser } from '@/views/record-browser';
import { describePostRow } from './describe-post';
import { PostReview } from './post-review';

const filterAtom = createStoredAtom<ModerationFilter>('moderation-filter', 'reported');

const EMPTY_STATES: Record<ModerationFilter, EmptyStateProps> = {
  reported: { title: 'Nothing to review', message: 'Posts that members report appear here.' },
  hidden: { title: 'Nothing is hidden', message: 'Posts that you hide can be restored from here.' },
  all: { title: 'No posts yet', message: 'Posts from every group appear here, latest first.' },
};

export function ModerationScreen(): ReactNode {
  const [filter, setFilter] = useAtom(filterAtom);
  const posts = useApiList(communityStaffEndpoints.listModeratedPosts, { filter });
  const tabs = [
    { value: 'reported', label: 'Reported', count: useQueueCounts()?.moderation },
    { value: 'hidden', label: 'Hidden' },
    { value: 'all', label: 'All posts' },
  ] as const;

  return (
    <RecordBrowser
      title="Moderation"
      backHref="/staff"
      toolbar={<Tabs options={tabs} value={filter} onChange={setFilter} />}
      list={posts}
      describeRow={describePostRow}
      renderDetail={(id) => <PostReview id={id} />}
      placeholder="Choose a post"
      empty={EMPTY_STATES[filter]}
    />
  );
}
