import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Emblem } from './emblem';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { space } from './theme';

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: space.xl, paddingVertical: space.xxxl },
  message: { maxWidth: 400 },
});

export interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: Glyph;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" justify="center" style={styles.container}>
      {icon ? <Icon glyph={icon} tone="brass" size={32} /> : <Emblem size={48} />}
      <Column gap="xs" align="center">
        <Text variant="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="muted" isCentered style={styles.message}>
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}
