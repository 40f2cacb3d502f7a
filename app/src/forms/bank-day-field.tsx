import type { ReactNode } from 'react';
import { useToday } from '@/session/current-user';
import { DateField } from './date-field';
import type { FieldProps } from './field';

export function BankDayField<Values>(props: FieldProps<Values>): ReactNode {
  return <DateField hint="The date on the bank statement." maxDay={useToday()} {...props} />;
}
