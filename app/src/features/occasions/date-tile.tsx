import { getDayInTimeZone, getYear, type Timestamp } from '@philanthropy/core/calendar/day';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DEVICE_LOCALE } from '@/platform/locale';
import { useToday } from '@/session/current-user';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

const styles = StyleSheet.create({ tile: { minWidth: 36 } });

/** The date at the start of a row. The current year is left out. */
export function DateTile({
  instant,
  timeZone,
}: {
  instant: Timestamp;
  timeZone: string;
}): ReactNode {
  const date = new Date(instant);
  const year = getYear(getDayInTimeZone(date, timeZone));
  const currentYear = getYear(useToday());
  return (
    <Column gap="none" align="center" style={styles.tile}>
      <Text variant="eyebrow" tone="brass">
        {date.toLocaleDateString(DEVICE_LOCALE, { timeZone, month: 'short' })}
      </Text>
      <Text variant="heading">{date.toLocaleDateString('en', { timeZone, day: 'numeric' })}</Text>
      {year !== currentYear && (
        <Text variant="caption" tone="muted">
          {year}
        </Text>
      )}
    </Column>
  );
}
