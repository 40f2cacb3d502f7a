import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette, type Tone } from '@/ui/theme';
import { textStyles } from './image-styles';

interface ImageTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
}

/** Text of the exported image, which the device's text size must not change. */
export function ImageText({
  variant = 'body',
  tone = 'ink',
  style,
  ...props
}: ImageTextProps): ReactNode {
  const color = usePalette()[tone];
  return (
    <Text {...props} allowFontScaling={false} style={[textStyles[variant], { color }, style]} />
  );
}
