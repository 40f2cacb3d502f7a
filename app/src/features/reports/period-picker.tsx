import { getYear } from '@philanthropy/core/calendar/day';
import { parsePeriod, type Period } from '@philanthropy/core/calendar/period';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '@/api/queries';
import { useToday } from '@/session/current-user';
import { Row } from '@/ui/layout';
import { buildPlainOptions } from '@/ui/option';
import { OptionDialog, SelectButton } from '@/ui/select';
import { Tabs } from '@/ui/tabs';
import { space } from '@/ui/theme';

const FULL_YEAR = 0;
const QUARTER_OPTIONS = [
  { value: FULL_YEAR, label: 'Full year' },
  ...[1, 2, 3, 4].map((quarter) => ({ value: quarter, label: `Q${quarter}` })),
];

const styles = StyleSheet.create({
  picker: { columnGap: space.xl, rowGap: space.xs },
  // The year fills its line only where the quarters wrap below it.
  year: { flexGrow: 1 },
  quarters: { flexGrow: 100, flexShrink: 1, flexBasis: 330 },
});

/** The period in the address, so that it survives a reload. Without a valid one, this year. */
export function useSelectedPeriod(): Period {
  const { year, quarter } = useLocalSearchParams<{ year?: string; quarter?: string }>();
  const thisYear = getYear(useToday());
  return parsePeriod(year, quarter) ?? { year: thisYear };
}

export function selectPeriod({ year, quarter }: Period): void {
  router.setParams({ year, quarter });
}

export function PeriodPicker({ fundId, period }: { fundId: string; period: Period }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const years = useApiQuery(fundEndpoints.getFundYears, { fund_id: fundId }).data?.years;
  return (
    <Row wrap style={styles.picker}>
      <View style={styles.year}>
        <SelectButton label="Year" text={String(period.year)} onPress={() => setIsOpen(true)} />
      </View>
      <View style={styles.quarters}>
        <Tabs
          options={QUARTER_OPTIONS}
          value={period.quarter ?? FULL_YEAR}
          onChange={(value) =>
            selectPeriod({ ...period, quarter: value === FULL_YEAR ? undefined : value })
          }
        />
      </View>
      {isOpen && (
        <OptionDialog
          title="Year"
          options={buildPlainOptions(years ?? [period.year])}
          selectedValues={[period.year]}
          onSelect={(year) => selectPeriod({ ...period, year })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}
