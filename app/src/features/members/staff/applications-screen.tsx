import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { QueueBrowser } from '@/features/queues/queue-browser';
import { describeUserRow, MemberDetail } from './member-detail';

export function ApplicationsScreen(): ReactNode {
  const applications = useApiList(memberEndpoints.searchUsers, { status: 'pending' });
  return (
    <QueueBrowser
      title="Applications"
      list={applications}
      describeRow={(user) => ({ ...describeUserRow(user), status: undefined })}
      renderDetail={(id) => <MemberDetail id={id} />}
      empty={{ title: 'No one is waiting', message: 'New applications appear here, oldest first.' }}
    />
  );
}
