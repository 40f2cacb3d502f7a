import { router, type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyleHook, LIST_GUTTER, READING_WIDTH, space } from './theme';
import { useIsShortWindow, useLayout } from './use-layout';

const GUTTERS = { phone: LIST_GUTTER, rail: space.xl, sidebar: 40 };
const WIDE_CONTENT_WIDTH = 1080;
const LONG_NAME_LENGTH = 48;

const useStyles = createStyleHook((palette) => ({
  scrollContent: { flexGrow: 1, alignItems: 'center', paddingTop: space.xl, paddingBottom: 80 },
  content: { width: '100%', flexGrow: 1 },
  longName: { fontSize: 19, lineHeight: 26 },
  shortListHeader: { paddingTop: space.xs, paddingBottom: 0, rowGap: 0 },
  titleRow: { minHeight: 48 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  backBar: { paddingHorizontal: space.md, borderBottomWidth: 1, borderColor: palette.hairline },
  // In a short window, the header scrolls rather than leave no room for the list.
  listHeaderScroll: { flexGrow: 0 },
  list: { flex: 1, minHeight: '35%' },
  listHeader: { paddingHorizontal: LIST_GUTTER, paddingTop: space.xl, paddingBottom: space.sm },
}));

export interface HeaderProps {
  title: string;
  /** The title is a name or other text that a user wrote. */
  isName?: boolean;
  eyebrow?: string;
  subtitle?: string;
  /** Buttons or a status, beside the title. */
  actions?: ReactNode;
  /** Adds a Back button, which leads here when the screen was opened by its address. */
  backHref?: Href;
}

export function goBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

export function BackBar({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Row style={useStyles().backBar}>
      <Button variant="plain" icon={ChevronLeft} label="Back" onPress={onPress} />
    </Row>
  );
}

function Header({ title, isName, eyebrow, subtitle, actions }: HeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap style={styles.titleRow}>
      <Column gap="xs" style={styles.titles}>
        {eyebrow !== undefined && (
          <Text variant="eyebrow" tone="brass">
            {eyebrow}
          </Text>
        )}
        <Text
          variant={isName ? 'name' : 'title'}
          headingLevel={1}
          style={isName && title.length > LONG_NAME_LENGTH && styles.longName}
        >
          {title}
        </Text>
        {Boolean(subtitle) && <Text tone="muted">{subtitle}</Text>}
      </Column>
      {actions}
    </Row>
  );
}

/** A scrolling page or detail pane, at reading width unless `isWide`. */
export function Screen({
  children,
  isWide,
  ...header
}: HeaderProps & { children: ReactNode; isWide?: boolean }): ReactNode {
  const styles = useStyles();
  const layout = useLayout();
  const { backHref } = header;
  return (
    <Column fill gap="none">
      {backHref && <BackBar onPress={() => goBack(backHref)} />}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, { paddingHorizontal: GUTTERS[layout] }]}
      >
        <Column
          gap="xxl"
          style={[styles.content, { maxWidth: isWide ? WIDE_CONTENT_WIDTH : READING_WIDTH }]}
        >
          <Header {...header} />
          {children}
        </Column>
      </ScrollView>
    </Column>
  );
}

/** A fixed header and toolbar above a list that scrolls by itself. */
export function ListScreen({
  toolbar,
  children,
  ...header
}: HeaderProps & { toolbar?: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const { backHref } = header;
  return (
    <Column fill gap="none">
      {backHref && <BackBar onPress={() => goBack(backHref)} />}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollsToTop={false}
        style={styles.listHeaderScroll}
      >
        <Column gap="sm" style={[styles.listHeader, isShortWindow && styles.shortListHeader]}>
          <Header {...header} />
          {toolbar}
        </Column>
      </ScrollView>
      <View style={styles.list}>{children}</View>
    </Column>
  );
}
