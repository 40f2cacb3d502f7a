import type { Grant } from '@philanthropy/core/grants/schemas';
import type { ReactNode } from 'react';
import { useCauses } from '@/features/causes/use-causes';
import { ReturnFacts } from '@/features/returns/return-facts';
import { formatLocalDay } from '@/platform/locale';
import { useAmountFormatter } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { Figure } from '@/ui/figure';
import { Column, Divider } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RESTRICTION_LABELS } from './labels';

export function GrantTerms({ grant }: { grant: Grant }): ReactNode {
  const formatAmount = useAmountFormatter();
  const { getCauseLabel } = useCauses();
  return (
    <Column gap="md">
      <Figure isPrimary label="Amount" value={formatAmount(grant.amount_minor, grant.currency)} />
      {grant.purpose !== '' && <Text>{grant.purpose}</Text>}
      <Divider />
      <Fact label="Use">{RESTRICTION_LABELS[grant.restriction]}</Fact>
      <Fact label="Cause">{getCauseLabel(grant.cause)}</Fact>
      <Fact label="Paid on">{grant.paid_on && formatLocalDay(grant.paid_on)}</Fact>
      <ReturnFacts grant={grant} />
    </Column>
  );
}
