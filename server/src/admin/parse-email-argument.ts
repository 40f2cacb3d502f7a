import * as schema from '@philanthropy/core/api/schema';
import { validateInput } from '@philanthropy/core/api/validate-input';
import { OperatorError } from '../operator-error';

/** Returns the normalized address, or throws an OperatorError that names `commandName`. */
export function parseEmailArgument(commandName: string, emailArgument: string | undefined): string {
  const email = validateInput(schema.email(), emailArgument);
  if (email.fields) {
    throw new OperatorError(`${commandName} needs a valid EMAIL, such as name@example.com.`);
  }
  return email.value;
}
