import type { ReactNode } from 'react';
import type { CapturableImageProps } from './capturable-image-props';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

/** react-native-web's Image is a CSS background, which a capture blurs on a dense screen. */
export function CapturableImage({ uri, onLoadEnd }: CapturableImageProps): ReactNode {
  return <img alt="" src={uri} onLoad={onLoadEnd} onError={onLoadEnd} style={FILL_STYLE} />;
}
