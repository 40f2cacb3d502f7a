import { MAX_FOCUS_CAUSES, MAX_MISSION_LENGTH, type Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { useCauses } from '@/features/causes/use-causes';
import { MultiSelectField } from '@/forms/choice-fields';
import { TextField } from '@/forms/text-field';
import type { ApiForm } from '@/forms/use-api-form';

type Mission = Partial<Pick<Fund, 'name' | 'mission' | 'focus_causes'>>;

export function MissionFields<Values extends Mission>({
  form,
}: {
  form: ApiForm<Values>;
}): ReactNode {
  const { causeOptions } = useCauses();
  return (
    <>
      <TextField form={form} name="name" label="Fund name" kind="name" />
      <TextField
        form={form}
        name="mission"
        label="Mission"
        kind="paragraph"
        maxLength={MAX_MISSION_LENGTH}
        hint="What do you want to change, for whom, and why does it matter to you?"
      />
      <MultiSelectField
        form={form}
        name="focus_causes"
        label="Focus causes"
        options={causeOptions}
        hint={`Choose up to ${MAX_FOCUS_CAUSES}.`}
      />
    </>
  );
}
