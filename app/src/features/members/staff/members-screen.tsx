import type { UserStatus } from '@philanthropy/core/api/access';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { createStoredAtom } from '@/platform/stored-atoms';
import { FilterBar, FilterSelect } from '@/ui/filter-select';
import { buildStatusOptions } from '@/ui/status-chip';
import { SearchInput } from '@/ui/text-input';
import { RecordBrowser } from '@/views/record-browser';
import { useSearchTerm } from '@/views/use-search-term';
import { USER_STATUS_CHIPS } from '../labels';
import { describeUserRow, MemberDetail } from './member-detail';

const statusAtom = createStoredAtom<UserStatus | undefined>('member-status-filter', undefined);

export function MembersScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useAtom(statusAtom);
  const members = useApiList(memberEndpoints.searchUsers, { q: useSearchTerm(searchText), status });
  return (
    <RecordBrowser
      title="Members"
      backHref="/staff"
      toolbar={
        <>
          <SearchInput
            label="Search by name or e-mail"
            value={searchText}
            onChange={setSearchText}
          />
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
      describeRow={describeUserRow}
      renderDetail={(id) => <MemberDetail id={id} />}
      placeholder="Choose a member"
      empty={{ title: 'No members match', message: 'Try another name or status.' }}
    />
  );
}
