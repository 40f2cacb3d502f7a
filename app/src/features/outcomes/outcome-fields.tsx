import {
  MAX_OUTCOME_SUMMARY_LENGTH,
  type OutcomeContent,
} from '@philanthropy/core/outcomes/schemas';
import type { ReactNode } from 'react';
import { NumberField } from '@/forms/parsed-field';
import { TextField } from '@/forms/text-field';
import type { ApiForm } from '@/forms/use-api-form';

export function OutcomeFields<Values extends OutcomeContent>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactNode {
  return (
    <>
      <TextField
        form={form}
        name="summary"
        label="What changed"
        kind="paragraph"
        maxLength={MAX_OUTCOME_SUMMARY_LENGTH}
        hint="Two or three plain sentences are enough."
      />
      <NumberField form={form} name="metric_value" label="Key figure" allowsDecimals isOptional />
      <TextField
        form={form}
        name="metric_label"
        label="What the figure counts"
        hint="It follows the figure, as in “120 pupils kept in school”."
        inputProps={{ autoCapitalize: 'none' }}
        isOptional
        isNullable
      />
    </>
  );
}
