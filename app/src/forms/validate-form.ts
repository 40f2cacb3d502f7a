import type { Schema } from '@philanthropy/core/api/schema';
import { validateInput, type ValidationResult } from '@philanthropy/core/api/validate-input';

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
