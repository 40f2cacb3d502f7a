import type { Contribution } from '@philanthropy/core/contributions/endpoints';
import { receiptEndpoints } from '@philanthropy/core/receipts/endpoints';
import type { ReactNode } from 'react';
import { useCanReadReceipts } from '@/features/receipts/use-can-read-receipts';
import { DownloadButton } from '@/forms/download-button';
import { formatLocalDay } from '@/platform/locale';
import { useAmountFormatter, useAmountMask } from '@/ui/amount';
import { ButtonRow } from '@/ui/button-row';
import { Fact } from '@/ui/fact';
import { Figure } from '@/ui/figure';
import { Column, Divider } from '@/ui/layout';
import { joinDetails } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

interface ContributionFactsProps {
  contribution: Contribution;
  /** Buttons beside the receipt's. */
  actions: ReactNode;
}

function ReversalNotice({ contribution }: { contribution: Contribution }): ReactNode {
  const { reversed_on, replacement_id, reversal_reason } = contribution;
  const maskAmounts = useAmountMask();
  if (reversed_on === null) return null;
  const event = replacement_id
    ? 'A corrected entry replaced this one'
    : `This was reversed on ${formatLocalDay(reversed_on)}`;
  return (
    <Notice
      tone="caution"
      message={`${event}, so it no longer counts. The reason given: ${maskAmounts(reversal_reason ?? '')}`}
    />
  );
}

export function ContributionFacts({ contribution, actions }: ContributionFactsProps): ReactNode {
  const { id, amount_minor, currency, note } = contribution;
  const formatAmount = useAmountFormatter();
  const maskAmounts = useAmountMask();
  const canReadReceipts = useCanReadReceipts(contribution.fund_id);
  const isVoid = contribution.reversed_on !== null;
  return (
    <Column gap="xl">
      <ReversalNotice contribution={contribution} />
      <Column gap="md">
        <Figure isPrimary label="Amount" value={formatAmount(amount_minor, currency)} />
        {note !== '' && <Text>{maskAmounts(note)}</Text>}
        <Divider />
        <Fact label="Donor">{contribution.donor_name}</Fact>
        <Fact label="Received on">{formatLocalDay(contribution.received_on)}</Fact>
        <Fact label="Receipt">{joinDetails(contribution.receipt_number, isVoid && 'Void')}</Fact>
      </Column>
      <ButtonRow>
        {canReadReceipts && (
          <DownloadButton
            label="Download receipt"
            endpoint={receiptEndpoints.getGiftReceipt}
            input={{ id }}
          />
        )}
        {actions}
      </ButtonRow>
    </Column>
  );
}
