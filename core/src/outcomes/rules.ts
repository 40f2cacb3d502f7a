import { createFieldRefusal, type Refusal } from '../api/refusal';
import type { GrantStatus } from '../grants/lifecycle';
import type { OutcomeContent } from './schemas';

export function checkGrantPaid(grant: { status: GrantStatus }): Refusal | undefined {
  return grant.status === 'paid' ? undefined : { error: 'grant_not_paid' };
}

/** The forms ask for a figure and its label together. The API accepts either alone. */
export function checkMetricComplete(content: OutcomeContent): Refusal | undefined {
  const hasValue = typeof content.metric_value === 'number';
  if (hasValue === Boolean(content.metric_label)) return undefined;
  return hasValue
    ? createFieldRefusal('metric_label', 'Say what the figure counts.')
    : createFieldRefusal('metric_value', 'Enter the figure.');
}
