import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from './theme';

/** The app's mark, as in assets/icon.png: a sprig in a ring. */
export function Emblem({ size, color }: { size: number; color?: string }): ReactNode {
  const palette = usePalette();
  const inkColor = color ?? palette.brass;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={47} stroke={inkColor} strokeWidth={2} fill="none" />
        <Path d="M50 82V44" stroke={inkColor} strokeWidth={2} strokeLinecap="round" />
        <Path
          d="M50 17c8 9 8 19 0 27c-8-8-8-18 0-27ZM52 57c1-12 9-19 22-19c-1 12-9 19-22 19ZM48 57c-1-12-9-19-22-19c1 12 9 19 22 19ZM52 74c2-9 8-14 18-14c-2 9-8 14-18 14ZM48 74c-2-9-8-14-18-14c2 9 8 14 18 14Z"
          fill={inkColor}
        />
      </Svg>
    </View>
  );
}
