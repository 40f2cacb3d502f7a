import type { Notification } from '@philanthropy/core/notifications/endpoints';
import type { ReactNode } from 'react';
import { formatLocalTimestamp } from '@/platform/locale';
import { useAmountMask } from '@/ui/amount';
import { Icon } from '@/ui/icon';
import { Column, Divider, Row } from '@/ui/layout';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { createStyleHook, LIST_GUTTER, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { CATEGORY_LABELS } from './labels';

const useStyles = createStyleHook((palette) => ({
  row: { paddingHorizontal: LIST_GUTTER, paddingVertical: space.lg },
  unread: { backgroundColor: palette.surface },
}));

export function NotificationRow({
  notification: { category, title, body, is_read, created_at },
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const maskAmounts = useAmountMask();
  return (
    <Column gap="none" testID="list-row">
      <Touchable onPress={onPress} style={[styles.row, !is_read && styles.unread]}>
        <Row gap="lg" align="flex-start">
          <Icon glyph={CATEGORY_LABELS[category].icon} tone={is_read ? 'muted' : 'brass'} />
          <Column fill gap="xs">
            <Row justify="space-between">
              <Text variant="strong">{title}</Text>
              {!is_read && <StatusChip label="New" tone="brass" />}
            </Row>
            <Text variant="small">{maskAmounts(body)}</Text>
            <Text variant="small" tone="muted">
              {formatLocalTimestamp(created_at)}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Divider />
    </Column>
  );
}
