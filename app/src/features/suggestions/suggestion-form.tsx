import { suggestionEndpoints } from '@philanthropy/core/suggestions/endpoints';
import { MAX_SUGGESTION_NOTE_LENGTH } from '@philanthropy/core/suggestions/schemas';
import type { ReactNode } from 'react';
import { useCauses } from '@/features/causes/use-causes';
import { COUNTRY_OPTIONS } from '@/features/nonprofits/labels';
import { SelectField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm, useFormValue } from '@/forms/use-api-form';
import { useSearchTerm } from '@/views/use-search-term';
import { SimilarNonprofits } from './similar-nonprofits';

export type SuggestionDefaults = Partial<Record<'name' | 'country' | 'cause', string>>;

interface SuggestionFormProps {
  defaultValues: SuggestionDefaults;
  onSuccess: () => void;
}

export function SuggestionForm({ defaultValues, onSuccess }: SuggestionFormProps): ReactNode {
  const { causeOptions } = useCauses();
  const form = useApiForm({
    endpoint: suggestionEndpoints.suggestNonprofit,
    defaultValues,
    onSuccess,
  });
  const name = useSearchTerm(useFormValue(form, 'name'));
  const registration_id = useSearchTerm(useFormValue(form, 'registration_id'));
  const country = useFormValue(form, 'country');

  return (
    <Form form={form} submitLabel="Send suggestion">
      <TextField form={form} name="name" label="Name" kind="name" />
      <SelectField form={form} name="country" label="Registered in" options={COUNTRY_OPTIONS} />
      <TextField
        form={form}
        name="registration_id"
        label="Registration"
        isOptional
        hint="Its charity number or tax ID, if you know it."
      />
      {name !== undefined && country !== undefined && (
        <SimilarNonprofits
          title="Is it one of these?"
          identity={{ name, country, registration_id }}
        />
      )}
      <SelectField form={form} name="cause" label="Main cause" options={causeOptions} />
      <TextField form={form} name="website" label="Website" kind="url" isOptional />
      <TextField
        form={form}
        name="note"
        label="What should we know?"
        kind="paragraph"
        maxLength={MAX_SUGGESTION_NOTE_LENGTH}
        isOptional
        hint="Only the advisory team reads this."
      />
    </Form>
  );
}
