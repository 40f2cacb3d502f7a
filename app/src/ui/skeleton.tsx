import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { createStyleHook, LIST_GUTTER, radius } from './theme';

const LINE_WIDTHS = ['55%', '70%', '45%'] as const;

const useStyles = createStyleHook((palette) => ({
  container: { padding: LIST_GUTTER },
  line: { height: 14, borderRadius: radius.control, backgroundColor: palette.selected },
}));

export function Skeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xl" role="progressbar" aria-label="Loading" style={styles.container}>
      {LINE_WIDTHS.map((width) => (
        <Column key={width} gap="sm">
          <View style={[styles.line, { width }]} />
          <View style={styles.line} />
        </Column>
      ))}
    </Column>
  );
}
