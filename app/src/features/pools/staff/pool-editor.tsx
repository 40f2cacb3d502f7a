import type { InputOf } from '@philanthropy/core/api/endpoint';
import { campaignEndpoints } from '@philanthropy/core/campaigns/endpoints';
import { MAX_DESCRIPTION_LENGTH } from '@philanthropy/core/campaigns/schemas';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import type { Pool } from '@philanthropy/core/pools/schemas';
import type { ReactNode } from 'react';
import { useAllItems } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { CURRENCY_OPTIONS } from '@/features/funds/currency-options';
import { MultiSelectField, SelectField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { AmountField } from '@/forms/parsed-field';
import { TextField } from '@/forms/text-field';
import { useApiForm, useFormValue, type ApiForm } from '@/forms/use-api-form';
import { QueryView } from '@/views/query-view';

const DEFAULT_CURRENCY = 'USD';

type PoolValues = Omit<InputOf<typeof poolEndpoints.updatePool>, 'id'>;

function PoolFields<Values extends PoolValues>({ form }: { form: ApiForm<Values> }): ReactNode {
  const { causeOptions } = useCauses();
  const campaignsQuery = useAllItems(campaignEndpoints.listCampaigns, {});
  return (
    <>
      <TextField form={form} name="name" label="Name" />
      <TextField
        isOptional
        form={form}
        name="description"
        label="What it’s for"
        kind="paragraph"
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <MultiSelectField
        isOptional
        form={form}
        name="causes"
        label="Causes"
        options={causeOptions}
        hint="Owners who share one of these hear about the pool when it opens."
      />
      <QueryView query={campaignsQuery}>
        {(campaigns) => (
          <SelectField
            isOptional
            form={form}
            name="campaign_id"
            label="Campaign"
            options={campaigns.map(({ id, title }) => ({ value: id, label: title }))}
            hint="It can’t change once the pool has a grant."
          />
        )}
      </QueryView>
    </>
  );
}

export function NewPoolForm({ onSuccess }: { onSuccess: (pool: Pool) => void }): ReactNode {
  const form = useApiForm({
    endpoint: poolEndpoints.createPool,
    defaultValues: { currency: DEFAULT_CURRENCY },
    successMessage: 'Pool opened.',
    onSuccess,
  });
  const currency = useFormValue(form, 'currency') ?? DEFAULT_CURRENCY;
  return (
    <Form form={form} submitLabel="Open pool">
      <PoolFields form={form} />
      <SelectField
        form={form}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        hint="Only funds in this currency can take part. It can’t be changed later."
      />
      <AmountField form={form} name="target_minor" label="Goal" currency={currency} />
    </Form>
  );
}

export function EditPoolForm({
  pool,
  onSuccess,
}: {
  pool: Pool;
  onSuccess: () => void;
}): ReactNode {
  const { id, name, description, causes, campaign_id, target_minor } = pool;
  const form = useApiForm({
    endpoint: poolEndpoints.updatePool,
    defaultValues: { id, name, description, causes, campaign_id, target_minor },
    successMessage: 'Pool saved.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Save">
      <PoolFields form={form} />
      <AmountField form={form} name="target_minor" label="Goal" currency={pool.currency} />
    </Form>
  );
}
