import type { InputOf } from '@philanthropy/core/api/endpoint';
import { checkDayOrder } from '@philanthropy/core/calendar/check-day-order';
import { campaignEndpoints } from '@philanthropy/core/campaigns/endpoints';
import { MAX_DESCRIPTION_LENGTH, type Campaign } from '@philanthropy/core/campaigns/schemas';
import type { ReactNode } from 'react';
import { CURRENCY_OPTIONS } from '@/features/funds/currency-options';
import { SelectField } from '@/forms/choice-fields';
import { DateField } from '@/forms/date-field';
import { Form } from '@/forms/form';
import { AmountField } from '@/forms/parsed-field';
import { TextField } from '@/forms/text-field';
import { useApiForm, useFormValue, type ApiForm } from '@/forms/use-api-form';
import { useToday } from '@/session/current-user';
import { Grid } from '@/ui/layout';

const DEFAULT_CURRENCY = 'USD';

type CampaignValues = Partial<InputOf<typeof campaignEndpoints.createCampaign>>;

function CampaignFields<Values extends CampaignValues>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactNode {
  const currency = useFormValue(form, 'currency') ?? DEFAULT_CURRENCY;
  return (
    <>
      <TextField form={form} name="title" label="Title" />
      <TextField form={form} name="theme" label="Theme" hint="The moment or idea behind it." />
      <TextField
        isOptional
        form={form}
        name="description"
        label="Description"
        kind="paragraph"
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <Grid minColumnWidth={180}>
        <DateField form={form} name="starts_on" label="First day" />
        <DateField form={form} name="ends_on" label="Last day" />
      </Grid>
      <SelectField
        form={form}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        hint="Only grants in this currency count towards the goal."
      />
      <AmountField form={form} name="goal_minor" label="Goal" currency={currency} />
    </>
  );
}

export function NewCampaignForm({
  onSuccess,
}: {
  onSuccess: (campaign: Campaign) => void;
}): ReactNode {
  const form = useApiForm({
    endpoint: campaignEndpoints.createCampaign,
    defaultValues: { currency: DEFAULT_CURRENCY, starts_on: useToday() },
    checkInput: checkDayOrder,
    successMessage: 'Campaign created.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Create campaign">
      <CampaignFields form={form} />
    </Form>
  );
}

export function EditCampaignForm({
  campaign,
  onSuccess,
}: {
  campaign: Campaign;
  onSuccess: () => void;
}): ReactNode {
  const { id, title, theme, description, starts_on, ends_on, currency, goal_minor } = campaign;
  const form = useApiForm({
    endpoint: campaignEndpoints.updateCampaign,
    defaultValues: { id, title, theme, description, starts_on, ends_on, currency, goal_minor },
    successMessage: 'Campaign saved.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Save">
      <CampaignFields form={form} />
    </Form>
  );
}
