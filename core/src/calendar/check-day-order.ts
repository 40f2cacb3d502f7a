import { createFieldRefusal, type Refusal } from '../api/refusal';
import type { Day } from './day';

export function checkDayOrder(range: { starts_on: Day; ends_on: Day }): Refusal | undefined {
  return range.ends_on < range.starts_on
    ? createFieldRefusal('ends_on', 'The last day can’t be before the first.')
    : undefined;
}
