import type { UserStatus } from '@philanthropy/core/api/access';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { QueueBrowser } from '@/features/queues/queue-browser';
import { createStoredAtom } from '@/platform/stored-atoms';
import { FilterBar, FilterSelect } from '@/ui/filter-select';
import { buildStatusOptions } from '@/ui/status-chip';
import { SearchField } from '@/views/search-field';
import { USER_STATUS_CHIPS } from '../labels';
import { describeUserRow, MemberDetail } from './member-detail';

const statusAtom = createStoredAtom<UserStatus | undefined>('member-status-filter', undefined);

export function MembersScreen(): ReactNode {
  const [q, setSearchTerm] = useState<string>();
  const [status, setStatus] = useAtom(statusAtom);
  const members = useApiList(memberEndpoints.searchUsers, { q, status });
  return (
    <QueueBrowser
      title="Members"
      backHref="/staff"
      toolbar={
        <>
          <SearchField label="Search name or e-mail" term={q} onChange={setSearchTerm} />
          <FilterBar>
            <FilterSelect
              label="Status"
              options={buildStatusOptions(USER_STATUS_CHIPS)}
              value={status}
              onChange={setStatus}
            />
          </FilterBar>
        </>
      }
      list={members}
      listKey={`${status} ${q}`}
      describeRow={describeUserRow}
      renderDetail={(id) => <MemberDetail id={id} />}
      empty={{ title: 'No members match', message: 'Try another name or status.' }}
    />
  );
}
