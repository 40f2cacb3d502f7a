import { createFieldRefusal, type Refusal } from '../api/refusal';
import type { StatementInput } from './endpoints';

export function checkStatementDays({ starts_on, ends_on }: StatementInput): Refusal | undefined {
  return ends_on < starts_on
    ? createFieldRefusal('ends_on', 'The last day can’t be before the first.')
    : undefined;
}
