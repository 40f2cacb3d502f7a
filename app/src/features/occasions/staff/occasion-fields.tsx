import { getTimeZoneCity } from '@philanthropy/core/calendar/time-zone';
import { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';
import { MAX_DESCRIPTION_LENGTH } from '@philanthropy/core/occasions/schemas';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { SelectField } from '@/forms/choice-fields';
import { NumberField } from '@/forms/parsed-field';
import { TextField } from '@/forms/text-field';
import { useFormValue, type ApiForm } from '@/forms/use-api-form';
import type { Option } from '@/ui/option';
import { DateTimeField } from './date-time-field';
import type { OccasionValues } from './occasion-values';

function useTimeZoneOptions(): Option[] {
  const timeZones = useApiQuery(occasionEndpoints.getTimeZones, {}).data?.time_zones ?? [];
  return timeZones.map(({ name, generic_name }) => ({
    value: name,
    label: getTimeZoneCity(name),
    description: generic_name,
  }));
}

interface OccasionFieldsProps<Values> {
  form: ApiForm<Values>;
  /** The fields of an event or of a workshop, placed after the title. */
  children: ReactNode;
}

export function OccasionFields<Values extends OccasionValues>({
  form,
  children,
}: OccasionFieldsProps<Values>): ReactNode {
  const timeZoneOptions = useTimeZoneOptions();
  const timeZone = useFormValue(form, 'time_zone') ?? 'UTC';
  const startDay = useFormValue(form, 'starts_at')?.day;
  const isNew = useFormValue(form, 'id') === undefined;
  return (
    <>
      <TextField form={form} name="title" label="Title" />
      {children}
      <SelectField
        form={form}
        name="time_zone"
        label="Time zone"
        options={timeZoneOptions}
        hint="Enter the times as the clocks there show them."
      />
      <DateTimeField form={form} name="starts_at" label="Start" timeZone={timeZone} />
      <DateTimeField
        form={form}
        name="ends_at"
        label="End"
        timeZone={timeZone}
        defaultDay={startDay}
        isOptional={isNew}
        hint={isNew ? 'Without an end time, it lasts two hours.' : undefined}
      />
      <NumberField form={form} name="capacity" label="Seats" />
      <TextField
        form={form}
        name="description"
        label="Description"
        kind="paragraph"
        maxLength={MAX_DESCRIPTION_LENGTH}
        isOptional
      />
    </>
  );
}
