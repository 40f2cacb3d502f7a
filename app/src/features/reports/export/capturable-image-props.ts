export interface CapturableImageProps {
  uri: string;
  onLoadEnd: () => void;
}
