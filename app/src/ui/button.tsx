import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useShouldButtonGrow } from './button-row';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { createStyleHook, radius, space, usePalette, type Tone } from './theme';
import { Touchable } from './touchable';

const TONES = {
  filled: 'onAccent',
  outlined: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const;

const useStyles = createStyleHook((palette) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  growing: { flexGrow: 1, paddingHorizontal: space.md },
  filled: { backgroundColor: palette.accent, outlineOffset: 2 },
  outlined: { borderWidth: 1, borderColor: palette.controlBorder },
  plain: { paddingHorizontal: space.xs },
  danger: { borderWidth: 1, borderColor: palette.controlBorder },
  disabled: { opacity: 0.45 },
  iconOnly: { alignItems: 'center' },
}));

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** One `filled` button a pane. */
  variant?: keyof typeof TONES;
  icon?: Glyph;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For screen readers, where `label` is ambiguous out of context. */
  accessibleLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'outlined',
  icon,
  isDisabled,
  isBusy,
  accessibleLabel,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const shouldGrow = useShouldButtonGrow();
  const tone = TONES[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibleLabel}
      style={[
        styles.base,
        shouldGrow && styles.growing,
        styles[variant],
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} size={18} />
      )}
      <Text variant="strong" tone={tone} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'> {
  icon: Glyph;
  tone?: Tone;
  isFilled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  tone = 'ink',
  isFilled,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.iconOnly, isDisabled && styles.disabled]}
    >
      <Icon glyph={icon} tone={tone} size={22} isFilled={isFilled} />
    </Touchable>
  );
}
