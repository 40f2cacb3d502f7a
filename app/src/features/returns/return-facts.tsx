import type { Grant } from '@philanthropy/core/grants/schemas';
import type { ReactNode } from 'react';
import { formatLocalDay } from '@/platform/locale';
import { useAmountFormatter } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { useGrantReturns } from './use-grant-returns';

export function ReturnFacts({ grant }: { grant: Grant }): ReactNode {
  const formatAmount = useAmountFormatter();
  return useGrantReturns(grant)?.map(({ id, returned_on, amount_minor }) => (
    <Fact key={id} isNumeric label={`Returned on ${formatLocalDay(returned_on)}`}>
      {formatAmount(amount_minor, grant.currency)}
    </Fact>
  ));
}
