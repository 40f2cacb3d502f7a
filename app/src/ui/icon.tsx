import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette, type Tone } from './theme';

/** Import each glyph alone, from `lucide-react-native/icons/NAME`. */
export type Glyph = LucideIcon;

export const Icon = memo(function Icon({
  glyph: GlyphComponent,
  tone = 'muted',
  size = 20,
  isFilled,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  isFilled?: boolean;
}): ReactNode {
  const color = usePalette()[tone];
  return (
    <View aria-hidden>
      <GlyphComponent
        color={color}
        fill={isFilled ? color : 'none'}
        size={size}
        strokeWidth={1.6}
      />
    </View>
  );
});
