import { MAX_REASON_LENGTH } from '@philanthropy/core/api/transition';
import type { ReactNode } from 'react';
import type { FieldProps } from './field';
import { TextField } from './text-field';

export function ReasonField<Values extends { reason: string }>({
  form,
  hint = 'The member will read this.',
}: Pick<FieldProps<Values>, 'form' | 'hint'>): ReactNode {
  return (
    <TextField form={form} name="reason" label="Reason" maxLength={MAX_REASON_LENGTH} hint={hint} />
  );
}
