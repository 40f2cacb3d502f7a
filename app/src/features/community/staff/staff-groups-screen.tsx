import { communityStaffEndpoints } from '@philanthropy/core/community/staff-endpoints';
import { formatCount } from '@philanthropy/core/text/format-count';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useCanManage } from '@/session/current-user';
import { joinDetails } from '@/ui/list-row';
import { RecordBrowser } from '@/views/record-browser';
import { NewGroupPane } from './group-forms';
import { StaffGroupDetail } from './staff-group-detail';

export function StaffGroupsScreen(): ReactNode {
  const canManage = useCanManage();
  const groups = useApiList(communityStaffEndpoints.listGroups, {});
  return (
    <RecordBrowser
      title="Groups"
      backHref="/staff"
      list={groups}
      describeRow={(group) => ({
        title: group.name,
        subtitle: joinDetails(formatCount(group.member_count, 'member'), group.topic),
      })}
      renderDetail={(id) => <StaffGroupDetail id={id} />}
      create={canManage && { label: 'New group', render: () => <NewGroupPane /> }}
      empty={{
        title: 'No groups yet',
        message: 'Make one for members who share a cause or a question.',
      }}
    />
  );
}
