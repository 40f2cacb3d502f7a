import type { ModeratedPost } from '@philanthropy/core/community/schemas';
import { joinDetails, type ListRowProps } from '@/ui/list-row';
import type { Status } from '@/ui/status-chip';

export function getPostStatus(post: ModeratedPost): Status {
  if (post.body === null) return { label: 'Deleted', tone: 'muted' };
  if (post.hidden) return { label: 'Hidden', tone: 'danger' };
  if (post.has_open_report) return { label: 'Reported', tone: 'caution' };
  return { label: 'Visible', tone: 'positive' };
}

export function getPostText(post: ModeratedPost): string {
  return post.body ?? 'Its author deleted this post.';
}

export function describePostRow(post: ModeratedPost): ListRowProps {
  return {
    title: getPostText(post),
    subtitle: joinDetails(post.author_name, post.group_name),
    status: getPostStatus(post),
  };
}
