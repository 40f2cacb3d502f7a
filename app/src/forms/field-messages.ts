import type { Refusal } from '@philanthropy/core/api/refusal';
import type { FieldMessages } from '@philanthropy/core/api/validate-input';
import { describeRefusal } from '@/api/describe-error';

const FIELDS_BY_REFUSAL: Partial<Record<Refusal['error'], string>> = {
  below_minimum: 'amount_minor',
  insufficient_available: 'amount_minor',
  invalid_code: 'code',
  return_exceeds_grant: 'amount_minor',
};

/** The name under which a form holds a message that belongs to no field. */
export const WHOLE_FORM = 'whole_form';

export function toFieldMessages(refusal: Refusal): FieldMessages {
  if (refusal.error === 'invalid_input') return refusal.fields;
  return { [FIELDS_BY_REFUSAL[refusal.error] ?? WHOLE_FORM]: describeRefusal(refusal) };
}
