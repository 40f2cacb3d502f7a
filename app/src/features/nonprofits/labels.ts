import { COUNTRY_CODES, getCountryName } from '@philanthropy/core/geography/countries';
import type { NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import { joinDetails, type ListRowProps } from '@/ui/list-row';
import type { Option } from '@/ui/option';
import type { Status } from '@/ui/status-chip';

export const COUNTRY_OPTIONS: readonly Option[] = COUNTRY_CODES.map((code) => ({
  value: code,
  label: getCountryName(code),
})).sort((left, right) => left.label.localeCompare(right.label));

export function getEligibilityChip({ eligible, vetted_on }: NonprofitSummary): Status {
  if (eligible) return { label: 'Eligible', tone: 'positive' };
  return vetted_on
    ? { label: 'Not eligible', tone: 'muted' }
    : { label: 'Not vetted', tone: 'caution' };
}

export function describeNonprofitRow(
  nonprofit: NonprofitSummary,
  getCauseLabel: (slug: string) => string,
): ListRowProps {
  return {
    title: nonprofit.name,
    subtitle: joinDetails(
      nonprofit.causes.slice(0, 2).map(getCauseLabel).join(', '),
      nonprofit.region,
    ),
    status: getEligibilityChip(nonprofit),
  };
}
