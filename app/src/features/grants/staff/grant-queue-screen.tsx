import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import type { GrantStatus } from '@philanthropy/core/grants/lifecycle';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useQueueCounts } from '@/features/queues/use-queue-counts';
import { createStoredAtom } from '@/platform/stored-atoms';
import { useAmountFormatter } from '@/ui/amount';
import { joinDetails } from '@/ui/list-row';
import { Tabs } from '@/ui/tabs';
import { RecordBrowser } from '@/views/record-browser';
import { describeGrantRow } from '../labels';
import { GrantReview } from './grant-review';

const statusAtom = createStoredAtom<GrantStatus>('grant-queue-status', 'submitted');

export function GrantQueueScreen(): ReactNode {
  const [status, setStatus] = useAtom(statusAtom);
  const formatAmount = useAmountFormatter();
  const counts = useQueueCounts();
  const grants = useApiList(grantEndpoints.listGrantQueue, { status });
  const tabs = [
    { value: 'submitted', label: 'To review', count: counts?.grants },
    { value: 'approved', label: 'To pay', count: counts?.payments },
    { value: 'paid', label: 'Paid' },
    { value: 'declined', label: 'Declined' },
  ] as const;

  return (
    <RecordBrowser
      title="Grants"
      toolbar={<Tabs options={tabs} value={status} onChange={setStatus} />}
      list={grants}
      describeRow={(grant) => {
        const { title, subtitle, value } = describeGrantRow(grant, formatAmount);
        return { title, value, subtitle: joinDetails(grant.fund_name, subtitle) };
      }}
      renderDetail={(id) => <GrantReview id={id} />}
      placeholder="Choose a grant"
      empty={{ title: 'Nothing here', message: 'Grants appear here as they reach this step.' }}
    />
  );
}
