import { atom, getDefaultStore, useAtom, useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Notice, type NoticeProps } from './notice';
import { space } from './theme';

const TOAST_DURATION_MS = 4000;

const toastAtom = atom<NoticeProps | null>(null);
/** In the order of mounting, so the last belongs to the topmost dialog. */
const hostIdsAtom = atom<string[]>([]);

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
  dialogHost: { paddingHorizontal: space.xl, paddingBottom: space.lg },
  toast: { width: '100%', maxWidth: 440 },
  transient: { pointerEvents: 'none' },
});

function useIsTopmostHost(): boolean {
  const hostId = useId();
  const [hostIds, setHostIds] = useAtom(hostIdsAtom);
  useEffect(() => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, [hostId, setHostIds]);
  return hostIds.at(-1) === hostId;
}

/** A modal covers the screen's host, so each dialog has its own, for the toasts shown while it is open. */
export function ToastHost({ isInDialog }: { isInDialog?: boolean }): ReactNode {
  const toast = useAtomValue(toastAtom);
  const [earlierToast] = useState(isInDialog ? toast : null);
  const isTopmost = useIsTopmostHost();
  // A failure, or anything with an action, stays until it is dismissed.
  const isTransient = toast?.tone === 'positive' && !toast.action;

  useEffect(() => {
    if (!isTransient) return;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isTransient]);

  if (!toast || toast === earlierToast || !isTopmost) return null;
  return (
    <View style={isInDialog ? styles.dialogHost : styles.host}>
      <View style={[!isInDialog && styles.toast, isTransient && styles.transient]}>
        <Notice {...toast}>
          {!isTransient && <IconButton label="Dismiss" icon={X} onPress={dismissToast} />}
        </Notice>
      </View>
    </View>
  );
}
