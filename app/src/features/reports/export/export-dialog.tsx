import { DEFAULT_IMAGE_OPTIONS } from '@philanthropy/core/reports/image-content';
import { buildReportFileName, formatPeriod } from '@philanthropy/core/reports/periods';
import type { Report } from '@philanthropy/core/reports/schemas';
import { useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { shareFile } from '@/platform/share-file';
import { areAmountsHiddenAtom } from '@/ui/amount';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Column, Grid } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { createStyleHook, radius, space, usePalette } from '@/ui/theme';
import { ImageCapture, type CapturedImage, type CaptureResult } from './image-capture';
import { ImageSwitches } from './image-switches';

const useStyles = createStyleHook((palette) => ({
  frame: { padding: space.md, borderRadius: radius.control, backgroundColor: palette.selected },
}));

const PLACEHOLDER_ASPECT_RATIO = 4 / 5;

function shareImage(report: Report, { base64 }: CapturedImage): Promise<void> {
  return shareFile({
    name: buildReportFileName(report, 'png'),
    contentType: 'image/png',
    bytes: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
  });
}

/** The preview is the very file that is shared, so nothing unseen can leave with it. */
export function ExportDialog({
  report,
  onClose,
}: {
  report: Report;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const includesAmounts = !useAtomValue(areAmountsHiddenAtom);
  const [options, setOptions] = useState({ ...DEFAULT_IMAGE_OPTIONS, includesAmounts });
  const [capture, setCapture] = useState<CaptureResult>();
  const sharing = useMutation({ mutationFn: (image: CapturedImage) => shareImage(report, image) });

  const isCaptured = capture?.options === options;
  const image = isCaptured ? capture.image : null;
  const aspectRatio = capture?.image?.aspectRatio ?? PLACEHOLDER_ASPECT_RATIO;

  const footer = (
    <>
      {isCaptured && !image && (
        <Notice
          tone="danger"
          message="The image couldn’t be made."
          action={{ label: 'Retry', onPress: () => setCapture(undefined) }}
        />
      )}
      {sharing.isError && (
        <Notice tone="danger" message="The image couldn’t be shared. Try again." />
      )}
      <Button
        variant="filled"
        label="Share image"
        isDisabled={!image}
        isBusy={sharing.isPending}
        onPress={() => image && sharing.mutate(image)}
      />
    </>
  );

  return (
    <Dialog isWide title={`Export ${formatPeriod(report)}`} onClose={onClose} footer={footer}>
      <Grid minColumnWidth={280}>
        <ImageSwitches report={report} options={options} onChange={setOptions} />
        <Column style={styles.frame}>
          <Column justify="center" style={{ aspectRatio }}>
            {image ? (
              <Image
                accessible
                aria-label="Preview of the image"
                source={{ uri: image.uri }}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <ActivityIndicator
                aria-label="Making the image"
                animating={!isCaptured}
                color={palette.accent}
              />
            )}
          </Column>
        </Column>
      </Grid>
      {!isCaptured && <ImageCapture report={report} options={options} onCapture={setCapture} />}
    </Dialog>
  );
}
