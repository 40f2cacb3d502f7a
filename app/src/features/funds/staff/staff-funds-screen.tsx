import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useQueueCounts } from '@/features/queues/use-queue-counts';
import { createStoredAtom } from '@/platform/stored-atoms';
import { useAmountFormatter } from '@/ui/amount';
import { Tabs } from '@/ui/tabs';
import { SearchInput } from '@/ui/text-input';
import { RecordBrowser } from '@/views/record-browser';
import { useSearchTerm } from '@/views/use-search-term';
import { describeFundRow } from '../labels';
import { StaffFundDetail } from './staff-fund-detail';

const tabAtom = createStoredAtom<'all' | 'pending'>('staff-funds-tab', 'all');

export function StaffFundsScreen(): ReactNode {
  const [tab, setTab] = useAtom(tabAtom);
  const [searchText, setSearchText] = useState('');
  const formatAmount = useAmountFormatter();
  const funds = useApiList(fundEndpoints.searchFunds, {
    q: useSearchTerm(searchText),
    status: tab === 'all' ? undefined : tab,
  });
  const tabs = [
    { value: 'all', label: 'All funds' },
    { value: 'pending', label: 'To activate', count: useQueueCounts()?.funds },
  ] as const;

  return (
    <RecordBrowser
      title="Funds"
      toolbar={
        <>
          <SearchInput
            label="Search name or reference"
            value={searchText}
            onChange={setSearchText}
          />
          <Tabs options={tabs} value={tab} onChange={setTab} />
        </>
      }
      list={funds}
      describeRow={(fund) => describeFundRow(fund, formatAmount)}
      renderDetail={(id) => <StaffFundDetail id={id} />}
      placeholder="Choose a fund"
      empty={{ title: 'No funds here', message: 'A fund appears as soon as a member sets it up.' }}
    />
  );
}
