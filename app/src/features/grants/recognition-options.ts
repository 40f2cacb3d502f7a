import type { Fund } from '@philanthropy/core/funds/schemas';
import { buildDonorCredit } from '@philanthropy/core/grants/recognition';
import { RECOGNITIONS, type Recognition } from '@philanthropy/core/grants/schemas';
import type { Option } from '@/ui/option';
import { RECOGNITION_LABELS } from './labels';

/** Each option shows the name that a nonprofit would see. */
export function buildRecognitionOptions(fund: Fund): Option<Recognition>[] {
  return RECOGNITIONS.map((value) => ({
    value,
    label: RECOGNITION_LABELS[value],
    description: buildDonorCredit(value, fund) ?? 'No name is given.',
  }));
}
