import { grantLetterEndpoints } from '@philanthropy/core/grant-letters/endpoints';
import type { ReactNode } from 'react';
import { DownloadButton } from '@/forms/download-button';

export function GrantLetterButton({ grantId }: { grantId: string }): ReactNode {
  return (
    <DownloadButton
      label="Grant letter"
      endpoint={grantLetterEndpoints.getGrantLetter}
      input={{ id: grantId }}
    />
  );
}
