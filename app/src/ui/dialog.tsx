import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { ShouldButtonGrowContext } from './button-row';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyleHook, radius, space } from './theme';
import { ToastHost } from './toast';
import { useLayout } from './use-layout';

const useStyles = createStyleHook((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    backgroundColor: palette.scrim,
  },
  phoneScrim: { justifyContent: 'flex-end', paddingHorizontal: 0 },
  sheet: {
    width: '100%',
    maxWidth: 540,
    maxHeight: '92%',
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.canvas,
  },
  phoneSheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  tallSheet: { height: 640 },
  wideSheet: { maxWidth: 760 },
  header: { paddingLeft: space.xl, paddingRight: space.md, paddingVertical: space.md },
  body: { gap: space.lg, paddingHorizontal: space.xl, paddingBottom: space.xl },
  toolbar: { paddingHorizontal: space.xl, paddingBottom: space.md },
  footer: {
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
}));

export interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Fixed above the scrolling content. It also fixes the height, so filtering does not resize the dialog. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** For content in two columns. */
  isWide?: boolean;
}

/** A modal that is open while it is mounted: centred on a tablet, a bottom sheet on a phone. */
export function Dialog({
  title,
  onClose,
  children,
  toolbar,
  footer,
  isWide,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const isPhone = useLayout() === 'phone';
  const insets = useSafeAreaInsets();
  return (
    <ShouldButtonGrowContext value={false}>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={title}
        onRequestClose={onClose}
        supportedOrientations={['portrait', 'landscape']}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, isPhone && styles.phoneScrim, { paddingTop: insets.top }]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            style={[
              styles.sheet,
              isWide && styles.wideSheet,
              Boolean(toolbar) && styles.tallSheet,
              isPhone && [styles.phoneSheet, { paddingBottom: insets.bottom }],
            ]}
          >
            <Row justify="space-between" style={styles.header}>
              <Text variant="heading" headingLevel={2}>
                {title}
              </Text>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </Row>
            {toolbar ? <Column style={styles.toolbar}>{toolbar}</Column> : null}
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
            <ToastHost isInDialog />
            {footer ? <Column style={styles.footer}>{footer}</Column> : null}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </ShouldButtonGrowContext>
  );
}
