import type { Fund } from '@philanthropy/core/funds/schemas';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { checkGrantAmount, checkGrantParties } from '@philanthropy/core/grants/rules';
import { MAX_PURPOSE_LENGTH, type Grant } from '@philanthropy/core/grants/schemas';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import type { ReactNode } from 'react';
import { useCauses } from '@/features/causes/use-causes';
import { RadioField, SelectField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { AmountField } from '@/forms/parsed-field';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { useAmountFormatter } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { Panel } from '@/ui/layout';
import { RESTRICTION_LABELS } from './labels';

const RESTRICTION_OPTIONS = [
  {
    value: 'general',
    label: RESTRICTION_LABELS.general,
    description: 'They use it where it’s needed most.',
  },
  {
    value: 'project',
    label: RESTRICTION_LABELS.project,
    description: 'They use it only for the purpose above.',
  },
];

interface RecommendFormProps {
  fund: Fund;
  nonprofit: Nonprofit;
  onSuccess: (grant: Grant) => void;
}

export function RecommendForm({ fund, nonprofit, onSuccess }: RecommendFormProps): ReactNode {
  const formatAmount = useAmountFormatter();
  const { getCauseLabel } = useCauses();
  const form = useApiForm({
    endpoint: grantEndpoints.recommendGrant,
    defaultValues: {
      fund_id: fund.id,
      nonprofit_id: nonprofit.id,
      restriction: 'general',
      cause: nonprofit.causes[0],
    },
    checkInput: ({ amount_minor }) =>
      checkGrantParties(fund, nonprofit) ?? checkGrantAmount(fund, amount_minor),
    onSuccess,
  });
  const causeOptions = nonprofit.causes.map((cause) => ({
    value: cause,
    label: getCauseLabel(cause),
  }));

  return (
    <Form form={form} submitLabel="Submit recommendation">
      <Panel gap="md">
        <Fact label="To">{nonprofit.name}</Fact>
        <Fact label="From">{fund.name}</Fact>
        <Fact isNumeric isTotal label="Available to recommend">
          {formatAmount(fund.available_minor, fund.currency)}
        </Fact>
      </Panel>
      <AmountField form={form} name="amount_minor" label="Amount" currency={fund.currency} />
      <TextField
        form={form}
        name="purpose"
        label="Purpose"
        kind="paragraph"
        maxLength={MAX_PURPOSE_LENGTH}
      />
      <RadioField
        form={form}
        name="restriction"
        label="How they can use it"
        options={RESTRICTION_OPTIONS}
      />
      {causeOptions.length > 1 && (
        <SelectField
          form={form}
          name="cause"
          label="Cause"
          options={causeOptions}
          hint="Your reports count the grant under this cause."
        />
      )}
    </Form>
  );
}
