import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { QueueBrowser } from '@/features/queues/queue-browser';
import { useQueueCounts } from '@/features/queues/use-queue-counts';
import { useQueueFilter } from '@/features/queues/use-queue-filter';
import { useCanManage } from '@/session/current-user';
import { useAmountFormatter } from '@/ui/amount';
import { joinDetails, ListRow } from '@/ui/list-row';
import { describeGrantRow } from '../labels';
import { GrantReview } from './grant-review';

const EMPTY_STATES = {
  submitted: { title: 'Nothing to review', message: 'Recommendations wait here, oldest first.' },
  approved: { title: 'Nothing to pay', message: 'Approved grants wait here until they are paid.' },
  paid: { title: 'No paid grants', message: 'A grant appears here once it is marked paid.' },
  declined: {
    title: 'No declined grants',
    message: 'A declined grant is kept here with its reason.',
  },
  search: {
    title: 'No grants match',
    message: 'Search for a nonprofit’s name, or a reference such as G-000108.',
  },
};

function PaymentRunPrompt(): ReactNode {
  return (
    <ListRow
      icon={Banknote}
      title="Payment runs"
      subtitle="Pay several grants together"
      onPress={() => router.push('/staff/payments')}
    />
  );
}

export function GrantQueueScreen(): ReactNode {
  const formatAmount = useAmountFormatter();
  const counts = useQueueCounts();
  const tabs = [
    { value: 'submitted', label: 'To review', count: counts?.grants },
    { value: 'approved', label: 'To pay', count: counts?.payments },
    { value: 'paid', label: 'Paid' },
    { value: 'declined', label: 'Declined' },
  ] as const;
  const { tab, q, toolbar } = useQueueFilter(tabs, 'Search name or reference');
  const grants = useApiList(grantEndpoints.listGrantQueue, q ? { q } : { status: tab });
  const canPayTogether = useCanManage() && !q && tab === 'approved' && Boolean(counts?.payments);

  return (
    <QueueBrowser
      title="Grants"

      toolbar={toolbar}
      header={canPayTogether ? <PaymentRunPrompt /> : undefined}
      list={grants}
      listKey={q ?? tab}
      describeRow={(grant) => {
        const row = describeGrantRow(grant, formatAmount);
        return {
          ...row,
          subtitle: joinDetails(row.subtitle, grant.fund_name),
          status: q ? row.status : undefined,
        };
      }}
      renderDetail={(id) => <GrantReview id={id} />}
      empty={EMPTY_STATES[q ? 'search' : tab]}
    />
  );
}
