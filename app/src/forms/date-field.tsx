import type { ReactNode } from 'react';
import { DateInput } from '@/ui/date-input';
import type { DateInputProps } from '@/ui/date-input-props';
import { FieldFrame, useField, type FieldProps } from './field';

type DateFieldProps<Values> = FieldProps<Values> & Partial<Pick<DateInputProps, 'mode' | 'maxDay'>>;

export function DateField<Values>({
  mode = 'date',
  maxDay,
  ...props
}: DateFieldProps<Values>): ReactNode {
  const { value = '', setValue, error } = useField<string>(props);
  return (
    <FieldFrame {...props} error={error}>
      <DateInput
        label={props.label}
        mode={mode}
        value={value}
        onChange={setValue}
        maxDay={maxDay}
        isInvalid={error !== undefined}
      />
    </FieldFrame>
  );
}
