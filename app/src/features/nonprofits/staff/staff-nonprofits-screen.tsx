import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { useQueueCounts } from '@/features/queues/use-queue-counts';
import { createStoredAtom } from '@/platform/stored-atoms';
import { useCanManage } from '@/session/current-user';
import { Tabs } from '@/ui/tabs';
import { SearchInput } from '@/ui/text-input';
import { RecordBrowser } from '@/views/record-browser';
import { useSearchTerm } from '@/views/use-search-term';
import { describeNonprofitRow } from '../labels';
import { NewNonprofitPane } from './nonprofit-editor';
import { StaffNonprofitDetail } from './staff-nonprofit-detail';

const tabAtom = createStoredAtom<'unvetted' | 'all'>('staff-nonprofits-tab', 'unvetted');

export function StaffNonprofitsScreen(): ReactNode {
  const [tab, setTab] = useAtom(tabAtom);
  const [searchText, setSearchText] = useState('');
  const { getCauseLabel } = useCauses();
  const canManage = useCanManage();
  const nonprofits = useApiList(nonprofitEndpoints.searchNonprofits, {
    q: useSearchTerm(searchText),
    vetted: tab === 'unvetted' ? false : undefined,
  });
  const tabs = [
    { value: 'unvetted', label: 'To vet', count: useQueueCounts()?.vetting },
    { value: 'all', label: 'All nonprofits' },
  ] as const;

  return (
    <RecordBrowser
      title="Nonprofits"
      toolbar={
        <>
          <SearchInput
            label="Search by name or registration"
            value={searchText}
            onChange={setSearchText}
          />
          <Tabs options={tabs} value={tab} onChange={setTab} />
        </>
      }
      list={nonprofits}
      describeRow={(nonprofit) => describeNonprofitRow(nonprofit, getCauseLabel)}
      renderDetail={(id) => <StaffNonprofitDetail id={id} />}
      create={canManage && { label: 'New nonprofit', render: () => <NewNonprofitPane /> }}
      placeholder="Choose a nonprofit"
      empty={{
        title: 'No nonprofits here',
        message: 'Look under all nonprofits, or add a new one.',
      }}
    />
  );
}
