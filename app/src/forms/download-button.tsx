import type { Endpoint, FileOutput } from '@philanthropy/core/api/endpoint';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { downloadFile } from '@/api/send-request';
import { shareFile } from '@/platform/share-file';
import type { ButtonProps } from '@/ui/button';
import { showFailure } from './show-failure';
import { WriteButton } from './write-button';

interface DownloadButtonProps<Input> extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  endpoint: Endpoint<Input, FileOutput>;
  input: NoInfer<Input>;
  /** Called after each attempt, whatever its result. */
  onSettled?: () => void;
}

/** Fetches a file with the session's token, and hands it to the share sheet or the browser. */
export function DownloadButton<Input>({
  endpoint,
  input,
  onSettled,
  ...buttonProps
}: DownloadButtonProps<Input>): ReactNode {
  const download = useMutation({
    mutationFn: async () => shareFile(await downloadFile(endpoint, input)),
    onError: (error): void => showFailure(error, download.mutate),
    onSettled,
  });
  return (
    <WriteButton
      icon={Download}
      {...buttonProps}
      isBusy={download.isPending}
      onPress={download.mutate}
    />
  );
}
