import { useWindowDimensions } from 'react-native';

export type Layout = 'phone' | 'rail' | 'sidebar';

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  // Large text needs the room that a second pane would take.
  const effectiveWidth = width / Math.max(1, fontScale);
  if (effectiveWidth >= 1100) return 'sidebar';
  return effectiveWidth >= 740 ? 'rail' : 'phone';
}

/** True for a phone on its side, and for text that is large against the window's height. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < 480;
}
