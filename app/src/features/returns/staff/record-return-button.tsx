import type { Fund } from '@philanthropy/core/funds/schemas';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { returnEndpoints, type GrantReturn } from '@philanthropy/core/returns/endpoints';
import { checkReturn, getReturnableAmount } from '@philanthropy/core/returns/rules';
import type { ReactNode } from 'react';
import { useCanManageFund } from '@/features/funds/staff/use-can-manage-fund';
import { BankDayField } from '@/forms/bank-day-field';
import { Form } from '@/forms/form';
import { AmountField } from '@/forms/parsed-field';
import { ReasonField } from '@/forms/reason-field';
import { useApiForm } from '@/forms/use-api-form';
import { useToday } from '@/session/current-user';
import { DialogButton } from '@/ui/dialog-button';
import { Text } from '@/ui/text';
import { useGrantReturns } from '../use-grant-returns';

interface ReturnFormProps {
  grant: Grant & { returns: GrantReturn[] };
  fund: Fund;
  onSuccess: () => void;
}

function ReturnForm({ grant, fund, onSuccess }: ReturnFormProps): ReactNode {
  const today = useToday();
  const form = useApiForm({
    endpoint: returnEndpoints.recordReturn,
    defaultValues: { id: grant.id, amount_minor: getReturnableAmount(grant), returned_on: today },
    checkInput: (input) => checkReturn(grant, input, today),
    successMessage: 'Return recorded.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Record return">
      <Text>
        The grant stays paid, and the amount becomes available to the fund again
        {fund.status === 'closed' && ', which reopens it'}. This can’t be undone.
      </Text>
      <AmountField form={form} name="amount_minor" label="Amount" currency={grant.currency} />
      <BankDayField form={form} name="returned_on" label="Returned on" />
      <ReasonField form={form} />
    </Form>
  );
}

export function RecordReturnButton({ grant, fund }: { grant: Grant; fund: Fund }): ReactNode {
  const canManage = useCanManageFund(fund);
  const returns = useGrantReturns(grant);
  if (!canManage || !returns || getReturnableAmount({ ...grant, returns }) === 0) return null;
  return (
    <DialogButton label="Record a returned payment">
      {(close) => <ReturnForm grant={{ ...grant, returns }} fund={fund} onSuccess={close} />}
    </DialogButton>
  );
}
