import { DARK_PALETTE, LIGHT_PALETTE } from '@philanthropy/core/theme/palette';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Emblem } from './emblem';
import { Column, Row } from './layout';
import { Text } from './text';
import { PaletteContext, space } from './theme';
import { ToastHost } from './toast';
import { useLayout } from './use-layout';

const PRODUCT_NAME = 'Philanthropy Membership';

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  cover: { width: '42%', padding: space.xxxl, backgroundColor: LIGHT_PALETTE.accent },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  content: { width: '100%', maxWidth: 400 },
});

function Cover(): ReactNode {
  const isWide = useLayout() === 'sidebar';
  return (
    <PaletteContext value={DARK_PALETTE}>
      <Column justify="space-between" style={styles.cover}>
        <Emblem size={72} />
        <Column>
          <Text variant="eyebrow" tone="brass">
            {PRODUCT_NAME}
          </Text>
          <Text variant={isWide ? 'display' : 'title'}>
            {'Give with intent.\nSee what changed.'}
          </Text>
        </Column>
      </Column>
    </PaletteContext>
  );
}

/** The frame of the screens outside the shell: sign-in, application and status. */
export function EntryScreen({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}): ReactNode {
  const isPhone = useLayout() === 'phone';
  return (
    <View role="main" style={styles.panes}>
      {!isPhone && <Cover />}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
        <Column gap="xl" style={styles.content}>
          {isPhone && (
            <Row>
              <Emblem size={56} />
              <Text variant="eyebrow" tone="brass">
                {PRODUCT_NAME}
              </Text>
            </Row>
          )}
          <Column gap="sm">
            <Text variant="title" headingLevel={1}>
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
          </Column>
          {children}
        </Column>
      </ScrollView>
      <ToastHost />
    </View>
  );
}
