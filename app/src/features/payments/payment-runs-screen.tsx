import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { formatCount } from '@philanthropy/core/text/format-count';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { formatLocalTimestamp } from '@/platform/locale';
import { createStoredAtom } from '@/platform/stored-atoms';
import { useCanManage } from '@/session/current-user';
import { useAmountFormatter } from '@/ui/amount';
import { joinDetails } from '@/ui/list-row';
import { buildOptions } from '@/ui/option';
import { Tabs } from '@/ui/tabs';
import { RecordBrowser } from '@/views/record-browser';
import { getRunStatus } from './labels';
import { NewRunPane } from './new-run-pane';
import { RunDetail } from './run-detail';

const TAB_LABELS = { open: 'Open', finished: 'Finished' };
const tabAtom = createStoredAtom<keyof typeof TAB_LABELS>('payment-runs-tab', 'open');

export function PaymentRunsScreen(): ReactNode {
  const [tab, setTab] = useAtom(tabAtom);
  const canManage = useCanManage();
  const formatAmount = useAmountFormatter();
  const runs = useApiList(paymentEndpoints.listPaymentRuns, { is_open: tab === 'open' });
  return (
    <RecordBrowser
      title="Payment runs"
      backHref="/staff"
      toolbar={<Tabs options={buildOptions(TAB_LABELS)} value={tab} onChange={setTab} />}
      list={runs}
      describeRow={(run) => ({
        title: `Run ${run.number}`,
        subtitle: joinDetails(
          formatLocalTimestamp(run.created_at),
          formatCount(run.held_count + run.paid_count, 'grant'),
        ),
        value: formatAmount(run.total_minor, run.currency),
        status: getRunStatus(run),
      })}
      renderDetail={(id) => <RunDetail id={id} />}
      create={canManage && { label: 'New payment run', render: () => <NewRunPane /> }}
      placeholder={canManage && <NewRunPane />}
      empty={{
        title: `No ${tab} runs`,
        message: 'A new run gathers approved grants into one file for the bank.',
      }}
    />
  );
}
