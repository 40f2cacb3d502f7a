import type { Fund } from '@philanthropy/core/funds/schemas';
import { getGrantLimit } from '@philanthropy/core/grants/rules';
import type { Pledge } from '@philanthropy/core/pools/schemas';
import type { ReactNode } from 'react';
import { useFormValue, type ApiForm } from '@/forms/use-api-form';
import { useAmountFormatter } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { Column, Panel } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { RecommendValues } from './use-recommend-form';

interface RecommendLimitPanelProps {
  form: ApiForm<RecommendValues>;
  fund: Fund;
  nonprofitName: string;
  /** The pledges that this grant could draw on. */
  pledges: readonly Pledge[];
}

export function RecommendLimitPanel({
  form,
  fund,
  nonprofitName,
  pledges,
}: RecommendLimitPanelProps): ReactNode {
  const formatAmount = useAmountFormatter();
  const poolId = useFormValue(form, 'pool_id');
  const pledge = pledges.find(({ pool_id }) => pool_id === poolId);
  const amount = useFormValue(form, 'amount_minor');
  const needsPledge =
    pledges.length > 0 && typeof amount === 'number' && amount > fund.available_minor;
  return (
    <Panel gap="md">
      <Column gap="none">
        <Text variant="strong">{nonprofitName}</Text>
        <Text variant="small" tone="muted">
          From {fund.name}
        </Text>
      </Column>
      <Fact isNumeric isTotal label="Available to recommend">
        {formatAmount(getGrantLimit(fund, pledge?.unfulfilled_minor), fund.currency)}
      </Fact>
      {(pledge || needsPledge) && (
        <Text variant="small" tone="muted">
          {pledge
            ? `That includes the ${formatAmount(pledge.unfulfilled_minor, fund.currency)} left of the pledge to ${pledge.pool_name}.`
            : `To use the ${formatAmount(fund.pledged_minor, fund.currency)} that is pledged, choose a pool under “More options”.`}
        </Text>
      )}
    </Panel>
  );
}
