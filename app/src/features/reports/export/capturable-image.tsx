import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CapturableImageProps } from './capturable-image-props';

/** Fills its parent. Android's fade-in is off, or a capture would catch it half way. */
export function CapturableImage({ uri, onLoadEnd }: CapturableImageProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      fadeDuration={0}
      onLoadEnd={onLoadEnd}
      style={StyleSheet.absoluteFill}
    />
  );
}
