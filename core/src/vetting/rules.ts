import { createFieldRefusal, type Refusal } from '../api/refusal';
import type { Day } from '../calendar/day';

interface VettingDecision {
  eligible: boolean;
  sanctions_checked: boolean;
  eligible_until?: Day;
}

export function checkVetting(
  { eligible, sanctions_checked, eligible_until }: VettingDecision,
  today: Day,
): Refusal | undefined {
  if (!eligible) return undefined;
  if (!sanctions_checked)
    return createFieldRefusal(
      'sanctions_checked',
      'A nonprofit is eligible only after a clear sanctions check.',
    );
  if (eligible_until && eligible_until < today)
    return createFieldRefusal('eligible_until', 'Choose today or a later day.');
  return undefined;
}
