import type { Refusal } from '@philanthropy/core/api/refusal';
import type { Schema } from '@philanthropy/core/api/schema';
import {
  validateInput,
  type FieldMessages,
  type ValidationResult,
} from '@philanthropy/core/api/validate-input';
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

/** Validates form values. A blank that the schema does not accept counts as a field left out. */
export function validateFormValues<Input>(
  schema: Schema<Input>,
  values: object,
): ValidationResult<Input> {
  const result = validateInput(schema, values);
  const { fields } = result;
  if (!fields) return result;

  const entries = Object.entries(values).filter(
    ([name, value]) => !(name in fields && (value === '' || value === null)),
  );
  return validateInput(schema, Object.fromEntries(entries));
}
