import type { Payment } from '@philanthropy/core/payments/schemas';
import type { ReactNode } from 'react';
import { Amount } from '@/ui/amount';
import { Column, Row } from '@/ui/layout';
import { joinDetails } from '@/ui/list-row';
import { OptionRow } from '@/ui/option';
import { toggleItem } from '@/ui/toggle-item';
import { describeBlocker } from './labels';

interface PaymentChecklistProps {
  payments: readonly Payment[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  canSelectBlocked?: boolean;
}

export function PaymentChecklist({
  payments,
  selectedIds,
  onChange,
  canSelectBlocked,
}: PaymentChecklistProps): ReactNode {
  return payments.map(({ id, blocker, ...payment }) => (
    <Row key={id}>
      <Column fill>
        <OptionRow
          role="checkbox"
          label={payment.nonprofit_name}
          description={joinDetails(
            payment.reference,
            blocker ? describeBlocker(blocker) : payment.fund_name,
          )}
          isChecked={selectedIds.includes(id)}
          isDisabled={blocker !== null && !canSelectBlocked}
          onPress={() => onChange(toggleItem(selectedIds, id))}
        />
      </Column>
      <Amount variant="strong" minor={payment.amount_minor} currency={payment.currency} />
    </Row>
  ));
}
