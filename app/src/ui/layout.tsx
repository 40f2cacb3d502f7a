import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyleHook, LIST_GUTTER, mapTokens, radius, space, type Space } from './theme';

// On the web, these become cached classes. An inline style is converted at every render.
const gapStyles = StyleSheet.create(mapTokens(space, (gap) => ({ rowGap: gap, columnGap: gap })));
const alignStyles = StyleSheet.create({
  baseline: { alignItems: 'baseline' },
  center: { alignItems: 'center' },
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});
const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-start': { justifyContent: 'flex-start' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

interface FlexProps extends ViewProps {
  gap?: Space;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

const useStyles = createStyleHook((palette) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  gridCell: { flexGrow: 1, flexShrink: 1 },
  divider: { height: 1, backgroundColor: palette.hairline },
  panel: {
    padding: LIST_GUTTER,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: radius.panel,
    backgroundColor: palette.surface,
  },
}));

export function Column({
  gap = 'lg',
  align,
  justify,
  fill,
  style,
  ...props
}: FlexProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'md',
  align = 'center',
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Column {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

/** Puts its children side by side, and wraps where a column would be narrower than `minColumnWidth`. */
export function Grid({
  minColumnWidth,
  gap = 'xl',
  children,
}: {
  minColumnWidth: number;
  gap?: Space;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.gridCell, { flexBasis: minColumnWidth }]}>{child}</View>,
      )}
    </Row>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A ruled box for the one thing that stands apart on a screen. Ordinary content uses Section. */
export function Panel({ style, ...props }: FlexProps): ReactNode {
  return <Column {...props} style={[useStyles().panel, style]} />;
}
