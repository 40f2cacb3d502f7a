import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from './option';
import { Text } from './text';
import { radius, space, usePalette, type Tone } from './theme';

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: space.xs / 2,
    borderRadius: radius.pill,
  },
});

export interface Status {
  label: string;
  tone: Tone;
}

/** Filter options from a table of chips by status. */
export function buildStatusOptions<Value extends string>(
  chips: Record<Value, Status>,
): Option<Value>[] {
  return (Object.keys(chips) as Value[]).map((value) => ({ value, label: chips[value].label }));
}

export const StatusChip = memo(function StatusChip({ label, tone }: Status): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.chip}>
      <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
});

const MAX_SHOWN_COUNT = 999;

/** Draws nothing for zero. */
export function CountBadge({ count = 0 }: { count?: number }): ReactNode {
  const palette = usePalette();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: palette.brass }]}>
      <Text variant="caption" tone="onAccent" isCentered isNumeric maxFontSizeMultiplier={1.4}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
