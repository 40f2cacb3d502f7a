import type { Payment } from '@philanthropy/core/payments/schemas';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '@/ui/amount';
import { Column, Row } from '@/ui/layout';
import { joinDetails } from '@/ui/list-row';
import { OptionRow } from '@/ui/option';
import { toggleItem } from '@/ui/toggle-item';
import { describeBlocker } from './labels';

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  // A long amount moves to its own line before the name gets narrower than this.
  option: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});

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
    <Row key={id} wrap justify="flex-end" style={styles.row}>
      <Column style={styles.option}>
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
