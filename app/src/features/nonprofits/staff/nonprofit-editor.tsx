import type { InputOf } from '@philanthropy/core/api/endpoint';
import { UNKNOWN_COUNTRY_CODE } from '@philanthropy/core/geography/countries';
import { REGIONS } from '@philanthropy/core/geography/regions';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { MAX_NONPROFIT_TEXT_LENGTH, type Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import type { ReactNode } from 'react';
import { useCauses } from '@/features/causes/use-causes';
import { MultiSelectField, SelectField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { TagsField } from '@/forms/parsed-field';
import { TextField } from '@/forms/text-field';
import { useApiForm, type ApiForm } from '@/forms/use-api-form';
import { buildPlainOptions } from '@/ui/option';
import { Screen } from '@/ui/screen';
import { useSelection } from '@/views/list-detail';
import { COUNTRY_OPTIONS } from '../labels';

type NonprofitValues = Partial<InputOf<typeof nonprofitEndpoints.createNonprofit>>;

function NonprofitFields<Values extends NonprofitValues>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactNode {
  const { causeOptions } = useCauses();
  return (
    <>
      <TextField form={form} name="name" label="Name" kind="name" />
      <SelectField form={form} name="country" label="Country" options={COUNTRY_OPTIONS} />
      <SelectField
        form={form}
        name="region"
        label="Region"
        options={buildPlainOptions(REGIONS)}
        isOptional
        hint="Where it works. Left empty, it follows the country."
      />
      <MultiSelectField
        form={form}
        name="causes"
        label="Causes"
        options={causeOptions}
        hint="The first that you choose is the default for its grants."
      />
      <TagsField form={form} name="themes" label="Themes" isOptional />
      <TextField form={form} name="registration_id" label="Registration" isOptional />
      <TextField
        form={form}
        name="contact_email"
        label="Contact e-mail"
        kind="email"
        isOptional
        isNullable
        hint="Members don’t see this."
      />
      <TextField
        form={form}
        name="description"
        label="Description"
        kind="paragraph"
        maxLength={MAX_NONPROFIT_TEXT_LENGTH}
        isOptional
      />
      <TextField
        form={form}
        name="impact_notes"
        label="Impact notes"
        kind="paragraph"
        maxLength={MAX_NONPROFIT_TEXT_LENGTH}
        isOptional
      />
    </>
  );
}

export function NewNonprofitPane(): ReactNode {
  const { replaceSelection } = useSelection();
  const form = useApiForm({
    endpoint: nonprofitEndpoints.createNonprofit,
    defaultValues: {},
    successMessage: 'Nonprofit added.',
    onSuccess: ({ id }) => replaceSelection(id),
  });
  return (
    <Screen title="New nonprofit" subtitle="Members see it once it has been vetted.">
      <Form form={form} submitLabel="Add nonprofit">
        <NonprofitFields form={form} />
      </Form>
    </Screen>
  );
}

export function EditNonprofitForm({
  nonprofit,
  onSuccess,
}: {
  nonprofit: Nonprofit;
  onSuccess: () => void;
}): ReactNode {
  const {
    id,
    name,
    country,
    region,
    causes,
    themes,
    registration_id,
    contact_email,
    description,
    impact_notes,
  } = nonprofit;
  const form = useApiForm({
    endpoint: nonprofitEndpoints.updateNonprofit,
    defaultValues: {
      id,
      name,
      ...(country !== UNKNOWN_COUNTRY_CODE && { country, region }),
      causes,
      themes,
      registration_id: registration_id ?? '',
      contact_email,
      description,
      impact_notes,
    },
    successMessage: 'Nonprofit saved.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Save">
      <NonprofitFields form={form} />
    </Form>
  );
}
