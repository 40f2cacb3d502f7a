import type { ImageOptions } from '@philanthropy/core/reports/image-content';
import type { Report } from '@philanthropy/core/reports/schemas';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { ReportImage } from './report-image';

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, left: -10_000, pointerEvents: 'none' },
});

export interface CapturedImage {
  base64: string;
  uri: string;
  aspectRatio: number;
}

export interface CaptureResult {
  /** The options that the image was made with. */
  options: ImageOptions;
  /** Null if the capture failed. */
  image: CapturedImage | null;
}

async function captureImage(view: View): Promise<CapturedImage> {
  // On the web this library includes html2canvas, which no other screen should have to download.
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  const uri = `data:image/png;base64,${base64}`;
  const aspectRatio = await new Promise<number>((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve(width / height), reject);
  });
  return { base64, uri, aspectRatio };
}

interface ImageCaptureProps {
  report: Report;
  options: ImageOptions;
  onCapture: (result: CaptureResult) => void;
}

/** Lays the image out beyond the screen's edge, and captures it again whenever its content changes. */
export function ImageCapture({ report, options, onCapture }: ImageCaptureProps): ReactNode {
  const viewRef = useRef<View>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const view = viewRef.current;
    if (!isReady || !view) return;
    let isCurrent = true;
    // Native views are updated in the frame after React commits.
    const frameId = requestAnimationFrame(() => {
      void captureImage(view)
        .catch(() => null)
        .then((image) => isCurrent && onCapture({ options, image }));
    });
    return () => {
      isCurrent = false;
      cancelAnimationFrame(frameId);
    };
  }, [isReady, report, options, onCapture]);

  return (
    <View aria-hidden style={styles.offscreen}>
      <ReportImage
        ref={viewRef}
        report={report}
        options={options}
        onReady={() => setIsReady(true)}
      />
    </View>
  );
}
