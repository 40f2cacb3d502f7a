import { ACTIVITY_LABELS } from '@philanthropy/core/activity/activity-kinds';
import { adjustmentEndpoints, type Adjustment } from '@philanthropy/core/adjustments/endpoints';
import { CONTRIBUTION_ID_PREFIX } from '@philanthropy/core/contributions/path';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { formatLocalTimestamp } from '@/platform/locale';
import { useAmountFormatter, useAmountMask } from '@/ui/amount';
import { joinDetails, ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useSelection } from '@/views/list-detail';
import { PagedList } from '@/views/paged-list';

function findSelectionId({ kind, subject_id }: Adjustment): string | undefined {
  if (kind.startsWith('contribution.')) return CONTRIBUTION_ID_PREFIX + subject_id;
  return kind.startsWith('grant.') ? subject_id : undefined;
}

function AdjustmentRow({
  adjustment,
  currency,
}: {
  adjustment: Adjustment;
  currency: string;
}): ReactNode {
  const { kind, party_name, amount_minor, reason, recorded_at } = adjustment;
  const formatAmount = useAmountFormatter();
  const maskAmounts = useAmountMask();
  const { selectRecord } = useSelection();
  const selectionId = findSelectionId(adjustment);
  return (
    <ListRow
      title={ACTIVITY_LABELS[kind]}
      subtitle={joinDetails(formatLocalTimestamp(recorded_at), party_name)}
      value={amount_minor === null ? undefined : formatAmount(amount_minor, currency)}
      onPress={selectionId ? () => selectRecord(selectionId) : undefined}
    >
      {reason !== null && <Text variant="small">{maskAmounts(reason)}</Text>}
    </ListRow>
  );
}

export function AdjustmentHistory({ fund }: { fund: Fund }): ReactNode {
  const adjustments = useApiList(adjustmentEndpoints.listAdjustments, { fund_id: fund.id });
  return (
    <PagedList
      list={adjustments}
      renderItem={(adjustment) => (
        <AdjustmentRow adjustment={adjustment} currency={fund.currency} />
      )}
      empty={{
        title: 'No adjustments',
        message:
          'If an entry is ever corrected or a payment comes back, it appears here with the reason.',
      }}
    />
  );
}
