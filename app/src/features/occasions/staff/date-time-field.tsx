import type { Day } from '@philanthropy/core/calendar/day';
import { findInstants, getTimeZoneCity } from '@philanthropy/core/calendar/time-zone';
import type { ReactNode } from 'react';
import { FieldFrame, useField, type FieldProps } from '@/forms/field';
import { DateInput } from '@/ui/date-input';
import { Grid } from '@/ui/layout';
import { EMPTY_DATE_TIME, isDateTimeComplete, type DateTimeValue } from './occasion-values';

interface DateTimeFieldProps<Values> extends FieldProps<Values> {
  timeZone: string;
  /** Shown while the field has no day of its own. */
  defaultDay?: Day;
}

export function DateTimeField<Values>({
  timeZone,
  defaultDay = '',
  ...props
}: DateTimeFieldProps<Values>): ReactNode {
  const { value = EMPTY_DATE_TIME, setValue, error: formError } = useField<DateTimeValue>(props);
  const local = { day: value.day || defaultDay, time: value.time };
  const instantCount = isDateTimeComplete(local) ? findInstants(local, timeZone).length : undefined;
  const city = getTimeZoneCity(timeZone);

  function describeProblem(): string | undefined {
    if (instantCount === 0) return `The clocks go forward in ${city} that day, and skip this time.`;
    if (instantCount === undefined && formError) return 'Choose a date and a time.';
    return formError;
  }

  const error = describeProblem();
  const hint =
    instantCount === 2
      ? `The clocks go back in ${city} that day, so this time comes twice. A time that you enter means the first.`
      : props.hint;
  return (
    <FieldFrame {...props} error={error} hint={hint}>
      <Grid minColumnWidth={150} gap="sm">
        <DateInput
          mode="date"
          label={`${props.label} date`}
          value={local.day}
          onChange={(day) => setValue({ ...value, day })}
          isInvalid={error !== undefined}
        />
        <DateInput
          mode="time"
          label={`${props.label} time`}
          value={local.time}
          onChange={(time) => setValue({ ...value, time })}
          isInvalid={error !== undefined}
        />
      </Grid>
    </FieldFrame>
  );
}
