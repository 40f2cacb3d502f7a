import { Link } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { CountBadge } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { createStyleHook, radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { VisibleDestination } from './use-destinations';

// Below this, as in a phone's browser at 200%, five labels would overlap.
const MIN_WIDTH_FOR_LABELS = 280;

const useStyles = createStyleHook((palette) => ({
  wide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 42,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  wideLabel: { flex: 1 },
  compact: { alignItems: 'center', gap: 2, paddingVertical: 6 },
  compactIcon: { paddingHorizontal: space.lg, paddingVertical: 5, borderRadius: radius.pill },
  compactLabel: { fontSize: 11 },
  compactBadge: { position: 'absolute', top: 0, left: '56%' },
  current: { backgroundColor: palette.selected },
}));

type NavigationLinkProps = Omit<VisibleDestination, 'group'> & { isCompact: boolean };

export const NavigationLink = memo(function NavigationLink({
  href,
  label,
  shortLabel,
  icon,
  count,
  isCurrent,
  isCompact,
}: NavigationLinkProps): ReactNode {
  const styles = useStyles();
  const hasRoomForLabel = useWindowDimensions().width >= MIN_WIDTH_FOR_LABELS;
  const tone = isCurrent ? 'accent' : 'muted';
  return (
    <Link href={href} asChild>
      <Touchable
        role="link"
        aria-label={count ? `${label}, ${count} waiting` : label}
        aria-current={isCurrent && 'page'}
        accessibilityState={{ selected: isCurrent }}
      >
        {isCompact ? (
          <View style={styles.compact}>
            <View style={[styles.compactIcon, isCurrent && styles.current]}>
              <Icon glyph={icon} tone={tone} />
            </View>
            {hasRoomForLabel && (
              <Text
                variant="caption"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.compactLabel}
              >
                {shortLabel ?? label}
              </Text>
            )}
            <View style={styles.compactBadge}>
              <CountBadge count={count} />
            </View>
          </View>
        ) : (
          <View style={[styles.wide, isCurrent && styles.current]}>
            <Icon glyph={icon} tone={tone} />
            <Text
              variant={isCurrent ? 'label' : 'small'}
              tone={isCurrent ? 'accent' : 'ink'}
              style={styles.wideLabel}
            >
              {label}
            </Text>
            <CountBadge count={count} />
          </View>
        )}
      </Touchable>
    </Link>
  );
});
