import { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';
import type { Occasion } from '@philanthropy/core/occasions/schemas';
import type { ReactNode } from 'react';
import { ReasonButton } from '@/forms/reason-button';
import { isOccasionOpen } from '../labels';

export function CancelOccasionButton({
  occasion,
  label,
}: {
  occasion: Occasion;
  label: string;
}): ReactNode {
  if (!isOccasionOpen(occasion)) return null;
  return (
    <ReasonButton
      label={label}
      title={label}
      message="Every guest who hasn’t declined is told, and reads the reason. This can’t be undone."
      endpoint={occasionEndpoints.cancelOccasion}
      input={{ id: occasion.id }}
      reasonField="reason"
      isOptional
      successMessage="Cancelled. The guests are being told."
    />
  );
}
