import { atom, getDefaultStore, useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Notice, type NoticeProps } from './notice';
import { space } from './theme';

const TOAST_DURATION_MS = 4000;

const toastAtom = atom<NoticeProps | null>(null);

export function showToast(toast: NoticeProps): void {
  AccessibilityInfo.announceForAccessibility(toast.message);
  getDefaultStore().set(toastAtom, { tone: 'positive', ...toast });
}

export function dismissToast(): void {
  getDefaultStore().set(toastAtom, null);
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: 440 },
  transient: { pointerEvents: 'none' },
});

export function ToastHost(): ReactNode {
  const toast = useAtomValue(toastAtom);
  // A failure, or anything with an action, stays until it is dismissed.
  const isTransient = toast?.tone === 'positive' && !toast.action;

  useEffect(() => {
    if (!isTransient) return;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isTransient]);

  if (!toast) return null;
  return (
    <View style={styles.host}>
      <View style={[styles.toast, isTransient && styles.transient]}>
        <Notice {...toast}>
          {!isTransient && <IconButton label="Dismiss" icon={X} onPress={dismissToast} />}
        </Notice>
      </View>
    </View>
  );
}
