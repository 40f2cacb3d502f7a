import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import type { PaymentRunDetail } from '@philanthropy/core/payments/schemas';
import { formatCount } from '@philanthropy/core/text/format-count';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { GRANT_STATUS_CHIPS } from '@/features/grants/labels';
import { openRecord } from '@/features/queues/record-links';
import { DownloadButton } from '@/forms/download-button';
import { formatLocalTimestamp } from '@/platform/locale';
import { useCanManage } from '@/session/current-user';
import { useAmountFormatter } from '@/ui/amount';
import { ButtonRow } from '@/ui/button-row';
import { Figure } from '@/ui/figure';
import { Column } from '@/ui/layout';
import { joinDetails, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { QueryView } from '@/views/query-view';
import { HeldGrants } from './held-grants';
import { getRunStatus } from './labels';

const ITEM_STATUS_CHIPS = {
  held: { label: 'Held', tone: 'caution' },
  paid: GRANT_STATUS_CHIPS.paid,
  released: { label: 'Released', tone: 'muted' },
} as const;

interface RunPaneProps {
  run: PaymentRunDetail;
  onDownload: () => void;
}

function PaymentFile({ run, onDownload }: RunPaneProps): ReactNode {
  const isDownloaded = run.download_count > 0;
  const isBlocked = run.items.some((item) => item.status === 'held' && item.blocker !== null);
  return (
    <Column>
      {isDownloaded && (
        <Notice
          message={`${formatCount(run.download_count, 'download')} so far. Give the file to the bank only once.`}
        />
      )}
      {isBlocked ? (
        <Notice
          tone="caution"
          message="You can’t download the file, for the reason beside a grant below."
        />
      ) : (
        <ButtonRow>
          <DownloadButton
            variant={isDownloaded ? 'outlined' : 'filled'}
            label={isDownloaded ? 'Download again' : 'Download payment file'}
            endpoint={paymentEndpoints.downloadPaymentFile}
            input={{ id: run.id }}
            onSettled={onDownload}
          />
        </ButtonRow>
      )}
    </Column>
  );
}

function RunPane({ run, onDownload }: RunPaneProps): ReactNode {
  const formatAmount = useAmountFormatter();
  const canSettle = useCanManage() && run.held_count > 0;
  const listedItems = run.items.filter((item) => !canSettle || item.status !== 'held');
  return (
    <Screen
      eyebrow="Payment run"
      title={`Run ${run.number}`}
      subtitle={joinDetails(formatLocalTimestamp(run.created_at), run.creator_name)}
      actions={<StatusChip {...getRunStatus(run)} />}
    >
      <Figure isPrimary label="Total" value={formatAmount(run.total_minor, run.currency)} />
      {canSettle && <PaymentFile run={run} onDownload={onDownload} />}
      {canSettle && <HeldGrants key={run.held_count} run={run} />}
      {listedItems.length > 0 && (
        <Section title={canSettle ? 'Paid or released' : 'Grants'}>
          {listedItems.map((item) => (
            <ListRow
              key={item.id}
              isInline
              title={item.nonprofit_name}
              subtitle={joinDetails(item.reference, item.release_reason ?? item.fund_name)}
              value={formatAmount(item.amount_minor, run.currency)}
              status={ITEM_STATUS_CHIPS[item.status]}
              onPress={() => openRecord('grant', item.id)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

export function RunDetail({ id }: { id: string }): ReactNode {
  const runQuery = useApiQuery(paymentEndpoints.getPaymentRun, { id });
  return (
    <QueryView query={runQuery}>
      {(run) => <RunPane run={run} onDownload={() => void runQuery.refetch()} />}
    </QueryView>
  );
}
