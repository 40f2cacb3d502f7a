import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { QueueBrowser } from '@/features/queues/queue-browser';
import { useQueueCounts } from '@/features/queues/use-queue-counts';
import { useQueueFilter } from '@/features/queues/use-queue-filter';
import { useAmountFormatter } from '@/ui/amount';
import { describeFundRow } from '../labels';
import { StaffFundDetail } from './staff-fund-detail';

const EMPTY_STATES = {
  all: {
    title: 'No funds yet',
    message: 'A fund appears once a member sets it up, or it is imported.',
  },
  pending: { title: 'Nothing to activate', message: 'New funds wait here for a decision.' },
  search: {
    title: 'No funds match',
    message: 'Search for a fund’s name, its owner or its reference.',
  },
};

export function StaffFundsScreen(): ReactNode {
  const formatAmount = useAmountFormatter();
  const tabs = [
    { value: 'all', label: 'All funds' },
    { value: 'pending', label: 'To activate', count: useQueueCounts()?.funds },
  ] as const;
  const { tab, q, toolbar } = useQueueFilter(tabs, 'Search name or reference');
  const funds = useApiList(fundEndpoints.searchFunds, q || tab === 'all' ? { q } : { status: tab });

  return (
    <QueueBrowser
      title="Funds"
      toolbar={toolbar}
      list={funds}
      listKey={q ?? tab}
      describeRow={(fund) => describeFundRow(fund, formatAmount)}
      renderDetail={(id) => <StaffFundDetail id={id} />}
      empty={EMPTY_STATES[q ? 'search' : tab]}
    />
  );
}
