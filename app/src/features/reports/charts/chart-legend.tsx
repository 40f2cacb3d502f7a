import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/ui/amount';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import type { ChartItem } from './use-chart-items';

const styles = StyleSheet.create({
  row: { columnGap: space.md, rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
  share: { minWidth: 46, textAlign: 'right' },
});

export interface ChartProps {
  items: ChartItem[];
  currency: string;
}

interface LegendRowProps extends Omit<ChartItem, 'color'> {
  currency: string;
  color?: string;
}

export function LegendRow({ label, value, currency, shareText, color }: LegendRowProps): ReactNode {
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Row gap="sm" style={styles.label}>
        {color !== undefined && <View style={[styles.swatch, { backgroundColor: color }]} />}
        <Text variant="small">{label}</Text>
      </Row>
      <Row gap="sm">
        <Amount variant="label" minor={value} currency={currency} />
        <Text variant="small" tone="muted" isNumeric style={styles.share}>
          {shareText}
        </Text>
      </Row>
    </Row>
  );
}

export function ChartLegend({ items, currency }: ChartProps): ReactNode {
  return (
    <Column gap="md">
      {items.map((item) => (
        <LegendRow key={item.label} {...item} currency={currency} />
      ))}
    </Column>
  );
}
