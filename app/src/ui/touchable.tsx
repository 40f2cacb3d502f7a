import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { getControlKeyProps } from '@/platform/keyboard-navigation';
import { TOUCH_TARGET } from './theme';

const styles = StyleSheet.create({
  base: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  hovered: { opacity: 0.96 },
  pressed: { opacity: 0.6 },
});

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...getControlKeyProps(role)}
      {...props}
      role={role}
      style={({ hovered, pressed }) => [
        styles.base,
        hovered && styles.hovered,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}
