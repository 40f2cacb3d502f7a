import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { Nonprofit, NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import { MAX_VETTING_SELECTION, vettingEndpoints } from '@philanthropy/core/vetting/endpoints';
import { useState, type ReactNode } from 'react';
import { useApiList, type ApiList } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { QueueBrowser } from '@/features/queues/queue-browser';
import { SelectAllButton } from '@/features/queues/select-all-button';
import { useQueueCounts } from '@/features/queues/use-queue-counts';
import { useQueueFilter } from '@/features/queues/use-queue-filter';
import { VettingButton } from '@/features/vetting/vetting-button';
import { formatLocalDay } from '@/platform/locale';
import { useCanManage } from '@/session/current-user';
import { Checkbox } from '@/ui/checkbox';
import { Row } from '@/ui/layout';
import type { ListRowProps } from '@/ui/list-row';
import { toggleItem } from '@/ui/toggle-item';
import { describeNonprofitRow } from '../labels';
import { NewNonprofitPane } from './nonprofit-editor';
import { StaffNonprofitDetail } from './staff-nonprofit-detail';

type Tab = 'unvetted' | 'expiring' | 'all';
type ListedNonprofit = NonprofitSummary & Partial<Nonprofit>;

const EMPTY_STATES = {
  unvetted: {
    title: 'Nothing to vet',
    message: 'New, suggested and imported nonprofits wait here.',
  },
  expiring: {
    title: 'Nothing expires soon',
    message: 'A vetting appears here a month before it expires.',
  },
  all: { title: 'No nonprofits yet', message: 'Add one, or import a list from the console.' },
  search: { title: 'No nonprofits match', message: 'Try a shorter name, or add a new one.' },
};

function useNonprofitList(tab: Tab, q: string | undefined): ApiList<ListedNonprofit> {
  const input = { q, vetted: tab === 'unvetted' ? false : undefined };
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
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const { getCauseLabel } = useCauses();
  const canManage = useCanManage();
  const counts = useQueueCounts();

  const tabs = [
    { value: 'unvetted', label: 'To vet', count: counts?.vetting },
    { value: 'expiring', label: 'Expiring', count: counts?.expiring },
    { value: 'all', label: 'All' },
  ] as const;
  const { tab: selectedTab, q, toolbar } = useQueueFilter(tabs, 'Search name or registration');
  const tab = q ? 'all' : selectedTab;
  const nonprofits = useNonprofitList(tab, q);
  const listedIds = (nonprofits.data ?? []).map(({ id }) => id);
  // A checked row that a search hides must not be vetted unseen.
  const selectedIds = listedIds.filter((id) => checkedIds.includes(id));

  function describeRow(nonprofit: ListedNonprofit): ListRowProps {
    const { id, name, eligible, vetting_expires_on } = nonprofit;

    return {
      ...describeNonprofitRow(nonprofit, getCauseLabel),
      ...(tab === 'unvetted' && { status: undefined }),
      ...(vetting_expires_on && {
        subtitle: `${eligible ? 'Expires' : 'Expired'} ${formatLocalDay(vetting_expires_on)}`,
      }),
      accessory: canManage && (
        <Checkbox
          label={`Select ${name}`}
          isChecked={checkedIds.includes(id)}
          onChange={() => setCheckedIds(toggleItem(checkedIds, id))}
        />
      ),
    };
  }

  return (
    <QueueBrowser
      title="Nonprofits"
      toolbar={
        <>
          {toolbar}
          {selectedIds.length > 0 && (
            <Row wrap justify="space-between">
              <VettingButton
                label={`Vet ${selectedIds.length} selected`}
                nonprofitIds={selectedIds}
                onSuccess={() => setCheckedIds([])}
              />
              <SelectAllButton
                allIds={listedIds.slice(0, MAX_VETTING_SELECTION)}
                selectedIds={selectedIds}
                onChange={setCheckedIds}
              />
            </Row>
          )}
        </>
      }
      list={nonprofits}
      listKey={q ?? tab}
      describeRow={describeRow}
      renderDetail={(id) => <StaffNonprofitDetail id={id} />}
      create={canManage && { label: 'New nonprofit', render: () => <NewNonprofitPane /> }}
      empty={EMPTY_STATES[q ? 'search' : tab]}
    />
  );
}
