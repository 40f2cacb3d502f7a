import type { ImportFieldName } from '@philanthropy/core/imports/fields';
import { useCauses } from '@/features/causes/use-causes';
import { CURRENCY_OPTIONS } from '@/features/funds/currency-options';
import { RESTRICTION_LABELS } from '@/features/grants/labels';
import { MEMBER_TYPE_LABELS } from '@/features/members/labels';
import { COUNTRY_OPTIONS } from '@/features/nonprofits/labels';
import { buildOptions, type Option } from '@/ui/option';

const FIXED_OPTIONS: Partial<Record<ImportFieldName, readonly Option[]>> = {
  country: COUNTRY_OPTIONS,
  currency: CURRENCY_OPTIONS,
  eligible: buildOptions({ true: 'Eligible', false: 'Not eligible' }),
  member_type: buildOptions(MEMBER_TYPE_LABELS),
  restriction: buildOptions(RESTRICTION_LABELS),
};

/** The values that a field can be given for all rows. Undefined where it takes any text. */
export function useValueOptions(fieldName: ImportFieldName): readonly Option[] | undefined {
  const { causeOptions } = useCauses();
  return ['cause', 'causes', 'focus_causes'].includes(fieldName)
    ? causeOptions
    : FIXED_OPTIONS[fieldName];
}
