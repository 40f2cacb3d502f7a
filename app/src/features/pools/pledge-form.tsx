import type { Fund } from '@philanthropy/core/funds/schemas';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { checkPledge } from '@philanthropy/core/pools/rules';
import type { Pool } from '@philanthropy/core/pools/schemas';
import type { ReactNode } from 'react';
import { Form } from '@/forms/form';
import { AmountField } from '@/forms/parsed-field';
import { useApiForm } from '@/forms/use-api-form';
import { useAmountFormatter } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { Notice } from '@/ui/notice';

interface PledgeFormProps {
  pool: Pool;
  fund: Fund;
  onSuccess: () => void;
}

export function PledgeForm({ pool, fund, onSuccess }: PledgeFormProps): ReactNode {
  const formatAmount = useAmountFormatter();
  const form = useApiForm({
    endpoint: poolEndpoints.joinPool,
    defaultValues: { id: pool.id, fund_id: fund.id },
    checkInput: ({ amount_minor }) => checkPledge(pool, fund, amount_minor),
    successMessage: 'Pledge made.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Pledge">
      <Fact isNumeric label="Available to pledge">
        {formatAmount(fund.available_minor, fund.currency)}
      </Fact>
      <AmountField
        form={form}
        name="amount_minor"
        label="Pledge amount"
        currency={fund.currency}
        hint="It stays in your fund, set aside for your grants through this pool. You can leave at any time."
      />
      <Notice message="Other members see only the pool’s totals, never your name. In a small pool, the totals can still reveal your part." />
    </Form>
  );
}
