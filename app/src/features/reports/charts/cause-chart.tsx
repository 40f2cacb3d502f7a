import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { DEVICE_LOCALE } from '@/platform/locale';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyleHook, radius } from '@/ui/theme';
import { ChartLegend, type ChartProps } from './chart-legend';
import { useChartImage } from './use-chart-image';

const DONUT_SIZE = { width: 176, height: 176 };

const useStyles = createStyleHook((palette) => ({
  placeholder: { borderWidth: 23, borderRadius: radius.pill, borderColor: palette.selected },
  legend: { flexGrow: 1, flexShrink: 1, flexBasis: 250 },
}));

export function CauseChart({
  items,
  currency,
  grantCount,
}: ChartProps & { grantCount: number }): ReactNode {
  const styles = useStyles();
  const { data: uri } = useChartImage({ kind: 'donut', ...DONUT_SIZE, items });
  return (
    <Row wrap gap="xl" justify="center">
      <Column gap="none" align="center" justify="center" style={DONUT_SIZE}>
        {uri ? (
          <Image
            testID="donut-chart"
            aria-hidden
            source={{ uri }}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <View style={[StyleSheet.absoluteFill, styles.placeholder]} />
        )}
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {grantCount.toLocaleString(DEVICE_LOCALE)}
        </Text>
        <Text variant="eyebrow" tone="muted" maxFontSizeMultiplier={1.4}>
          {grantCount === 1 ? 'grant' : 'grants'}
        </Text>
      </Column>
      <View style={styles.legend}>
        <ChartLegend items={items} currency={currency} />
      </View>
    </Row>
  );
}
