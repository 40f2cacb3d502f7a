import type { InputOf } from '@philanthropy/core/api/endpoint';
import { REGIONS } from '@philanthropy/core/geography/regions';
import type { memberEndpoints } from '@philanthropy/core/members/endpoints';
import type { User } from '@philanthropy/core/members/schemas';
import type { ReactNode } from 'react';
import { SelectField } from '@/forms/choice-fields';
import { TextField } from '@/forms/text-field';
import type { ApiForm } from '@/forms/use-api-form';
import { buildOptions, buildPlainOptions } from '@/ui/option';
import { MEMBER_TYPE_LABELS } from './labels';

type Profile = InputOf<typeof memberEndpoints.submitApplication>;

export function getProfileValues({
  display_name,
  member_type,
  sector,
  region,
}: User): Partial<Profile> {
  return { display_name, member_type: member_type ?? undefined, sector, region };
}

export function ProfileFields({ form }: { form: ApiForm<Profile> }): ReactNode {
  return (
    <>
      <TextField form={form} name="display_name" label="Name" kind="name" />
      <SelectField
        form={form}
        name="member_type"
        label="Member type"
        options={buildOptions(MEMBER_TYPE_LABELS)}
      />
      <TextField
        form={form}
        name="sector"
        label="Sector"
        inputProps={{ placeholder: 'Sport, music, film, fashion…' }}
      />
      <SelectField form={form} name="region" label="Region" options={buildPlainOptions(REGIONS)} />
    </>
  );
}
