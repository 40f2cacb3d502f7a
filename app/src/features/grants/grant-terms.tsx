import type { Grant, GrantOrigin } from '@philanthropy/core/grants/schemas';
import type { Schedule } from '@philanthropy/core/schedules/schemas';
import type { ReactNode } from 'react';
import { useCauses } from '@/features/causes/use-causes';
import { ReturnFacts } from '@/features/returns/return-facts';
import { formatLocalDay } from '@/platform/locale';
import { useAmountFormatter, useAmountMask } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { Figure } from '@/ui/figure';
import { Column, Divider } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RECOGNITION_LABELS, RESTRICTION_LABELS } from './labels';

/** The terms that a grant and a schedule have in common, followed by `children`. */
export function CommonTerms({
  terms,
  children,
}: {
  terms: Grant | Schedule;
  children: ReactNode;
}): ReactNode {
  const formatAmount = useAmountFormatter();
  const maskAmounts = useAmountMask();
  const { getCauseLabel } = useCauses();
  return (
    <Column gap="md">
      <Figure isPrimary label="Amount" value={formatAmount(terms.amount_minor, terms.currency)} />
      {terms.purpose !== '' && <Text>{maskAmounts(terms.purpose)}</Text>}
      <Divider />
      <Fact label="Use">{RESTRICTION_LABELS[terms.restriction]}</Fact>
      <Fact label="Cause">{getCauseLabel(terms.cause)}</Fact>
      <Fact label="Dedication">{terms.dedication}</Fact>
      <Fact label="Recognition">{RECOGNITION_LABELS[terms.recognition]}</Fact>
      {children}
    </Column>
  );
}

export function GrantTerms({ grant }: { grant: Grant & { origin?: GrantOrigin } }): ReactNode {
  const { origin } = grant;
  return (
    <CommonTerms terms={grant}>
      <Fact label="Credited as">{grant.credited_as}</Fact>
      <Fact label="Pool">{origin?.pool_name}</Fact>
      <Fact label="Campaign">{origin?.campaign_title}</Fact>
      <Fact label="Paid on">{grant.paid_on && formatLocalDay(grant.paid_on)}</Fact>
      <ReturnFacts grant={grant} />
    </CommonTerms>
  );
}
