import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { Nonprofit, NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import { MAX_VETTING_SELECTION, vettingEndpoints } from '@philanthropy/core/vetting/endpoints';
import { useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useApiList, type ApiList } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { useQueueCounts } from '@/features/queues/use-queue-counts';
import { VettingButton } from '@/features/vetting/vetting-button';
import { formatLocalDay } from '@/platform/locale';
import { createStoredAtom } from '@/platform/stored-atoms';
import { useCanManage } from '@/session/current-user';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Row } from '@/ui/layout';
import type { ListRowProps } from '@/ui/list-row';
import { Tabs } from '@/ui/tabs';
import { SearchInput } from '@/ui/text-input';
import { RecordBrowser } from '@/views/record-browser';
import { useSearchTerm } from '@/views/use-search-term';
import { describeNonprofitRow } from '../labels';
import { NewNonprofitPane } from './nonprofit-editor';
import { StaffNonprofitDetail } from './staff-nonprofit-detail';

type Tab = 'unvetted' | 'expiring' | 'all';
type ListedNonprofit = NonprofitSummary & Partial<Nonprofit>;

const tabAtom = createStoredAtom<Tab>('staff-nonprofits-tab', 'unvetted');

const EMPTY_STATES = {
  unvetted: {
    title: 'Nothing to vet',
    message: 'New, suggested and imported nonprofits wait here.',
  },
  expiring: {
    title: 'Nothing expires soon',
    message: 'A vetting appears here a month before it expires.',
  },
  all: { title: 'No nonprofits match', message: 'Try a shorter name, or add a new one.' },
};

function useNonprofitList(tab: Tab, searchText: string): ApiList<ListedNonprofit> {
  const input = { q: useSearchTerm(searchText), vetted: tab === 'unvetted' ? false : undefined };
  const matches = useApiList(nonprofitEndpoints.searchNonprofits, input, {
    enabled: tab !== 'expiring',
  });
  const expiring = useApiList(
    vettingEndpoints.listExpiringNonprofits,
    {},
    { enabled: tab === 'expiring' },
  );
  return tab === 'expiring' ? expiring : matches;
}

export function StaffNonprofitsScreen(): ReactNode {
  const [tab, setTab] = useAtom(tabAtom);
  const [searchText, setSearchText] = useState('');
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const { getCauseLabel } = useCauses();
  const canManage = useCanManage();
  const counts = useQueueCounts();
  const nonprofits = useNonprofitList(tab, searchText);
  const listedIds = (nonprofits.data ?? []).map(({ id }) => id);
  const tabs = [
    { value: 'unvetted', label: 'To vet', count: counts?.vetting },
    { value: 'expiring', label: 'Expiring', count: counts?.expiring },
    { value: 'all', label: 'All' },
  ] as const;

  function describeRow(nonprofit: ListedNonprofit): ListRowProps {
    const { id, name, eligible, vetting_expires_on } = nonprofit;
    const otherIds = checkedIds.filter((checkedId) => checkedId !== id);
    return {
      ...describeNonprofitRow(nonprofit, getCauseLabel),
      ...(vetting_expires_on && {
        subtitle: `${eligible ? 'Expires' : 'Expired'} ${formatLocalDay(vetting_expires_on)}`,
      }),
      accessory: canManage && (
        <Checkbox
          label={`Select ${name}`}
          isChecked={checkedIds.includes(id)}
          onChange={(isChecked) => setCheckedIds(isChecked ? [...otherIds, id] : otherIds)}
        />
      ),
    };
  }

  function changeTab(newTab: Tab): void {
    setTab(newTab);
    setCheckedIds([]);
  }

  return (
    <RecordBrowser
      title="Nonprofits"
      toolbar={
        <>
          <Tabs options={tabs} value={tab} onChange={changeTab} />
          {tab !== 'expiring' && (
            <SearchInput label="Name or registration" value={searchText} onChange={setSearchText} />
          )}
          {checkedIds.length > 0 && (
            <Row wrap>
              <VettingButton
                label={`Vet ${checkedIds.length} selected`}
                nonprofitIds={checkedIds}
                onSuccess={() => setCheckedIds([])}
              />
              <Button
                variant="plain"
                label="All shown"
                onPress={() => setCheckedIds(listedIds.slice(0, MAX_VETTING_SELECTION))}
              />
              <Button variant="plain" label="None" onPress={() => setCheckedIds([])} />
            </Row>
          )}
        </>
      }
      list={nonprofits}
      describeRow={describeRow}
      renderDetail={(id) => <StaffNonprofitDetail id={id} />}
      create={canManage && { label: 'New nonprofit', render: () => <NewNonprofitPane /> }}
      placeholder="Choose a nonprofit"
      empty={EMPTY_STATES[tab]}
    />
  );
}
