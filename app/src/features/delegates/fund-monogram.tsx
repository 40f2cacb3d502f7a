import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createStyleHook, radius } from '@/ui/theme';

const useStyles = createStyleHook((palette) => ({
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}));

/** `OF` for "The Open Field Fund". */
function getInitials(name: string): string {
  const words = name.replace(/^the\s+/i, '').split(/\s+/);
  const initials = words.flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

/** Without a `name`, it stands for all of the user's funds. */
export function FundMonogram({ name }: { name?: string }): ReactNode {
  return (
    <View aria-hidden style={useStyles().disc}>
      {name ? (
        <Text variant="caption" tone="onAccent" maxFontSizeMultiplier={1.2}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon glyph={Layers} tone="onAccent" size={16} />
      )}
    </View>
  );
}
