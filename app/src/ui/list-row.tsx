import { memo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { CountBadge, StatusChip, type Status } from './status-chip';
import { Text } from './text';
import { createStyleHook, LIST_GUTTER, space } from './theme';
import { Touchable } from './touchable';

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  ruledRow: { borderBottomWidth: 1, borderColor: palette.hairline, paddingRight: space.sm },
  inlineRow: { gap: space.md },
  selected: { backgroundColor: palette.selected },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  ruledBody: {
    paddingVertical: 14,
    paddingLeft: LIST_GUTTER,
    paddingRight: LIST_GUTTER - space.sm,
  },
}));

// A figure or a chip moves to its own line before it would squeeze the text below this width.
const MIN_TEXT_WIDTH = 132 * PixelRatio.getFontScale();
const MAX_LINE_COUNT = Math.ceil(2 * PixelRatio.getFontScale());

const lineStyles = StyleSheet.create({
  line: { rowGap: space.xs },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
});

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A figure at the right of the title. */
  value?: string;
  status?: Status;
  count?: number;
  icon?: Glyph;
  /** Content at the left in place of an icon, such as a date. */
  leading?: ReactNode;
  /** A control of its own at the right, outside the row's touch target. */
  accessory?: ReactNode;
  /** More content below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
  /** For a row inside a Section: no gutter and no rule. */
  isInline?: boolean;
}

function RowContent({
  title,
  subtitle,
  value,
  status,
  count,
  icon,
  leading,
  children,
}: ListRowProps): ReactNode {
  return (
    <>
      {leading}
      {icon && <Icon glyph={icon} tone="brass" />}
      <Column fill gap="xs">
        {value === undefined ? (
          <Text variant="strong" numberOfLines={MAX_LINE_COUNT}>
            {title}
          </Text>
        ) : (
          <Row wrap align="flex-start" style={lineStyles.line}>
            <Text variant="strong" numberOfLines={MAX_LINE_COUNT} style={lineStyles.text}>
              {title}
            </Text>
            <Text variant="strong" isNumeric>
              {value}
            </Text>
          </Row>
        )}
        {Boolean(subtitle || status) && (
          <Row wrap style={lineStyles.line}>
            <Text
              variant="small"
              tone="muted"
              numberOfLines={MAX_LINE_COUNT}
              style={lineStyles.text}
            >
              {subtitle}
            </Text>
            {status && <StatusChip {...status} />}
          </Row>
        )}
        {children}
      </Column>
      <CountBadge count={count} />
    </>
  );
}

export const ListRow = memo(function ListRow(props: ListRowProps): ReactNode {
  const { accessory, onPress, isSelected, isInline } = props;
  const styles = useStyles();
  const bodyStyle = [styles.body, !isInline && styles.ruledBody];
  return (
    <View
      testID="list-row"
      style={[
        styles.row,
        isInline ? styles.inlineRow : styles.ruledRow,
        isSelected && styles.selected,
      ]}
    >
      {onPress ? (
        <Touchable
          onPress={onPress}
          aria-current={isSelected}
          accessibilityState={{ selected: isSelected }}
          style={bodyStyle}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View style={bodyStyle}>
          <RowContent {...props} />
        </View>
      )}
      {accessory}
    </View>
  );
});

/** Joins the parts of a subtitle, leaving out the empty ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
