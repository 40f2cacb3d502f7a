import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { RecordBrowser } from '@/views/record-browser';
import { describeUserRow, MemberDetail } from './member-detail';

export function ApplicationsScreen(): ReactNode {
  const applications = useApiList(memberEndpoints.searchUsers, { status: 'pending' });
  return (
    <RecordBrowser
      title="Applications"
      list={applications}
      describeRow={describeUserRow}
      renderDetail={(id) => <MemberDetail id={id} />}
      placeholder="Choose an application"
      empty={{ title: 'No one is waiting', message: 'New applications appear here, oldest first.' }}
    />
  );
}
