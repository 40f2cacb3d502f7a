import {
  MAX_SHORTLIST_NOTE_LENGTH,
  shortlistEndpoints,
} from '@philanthropy/core/shortlist/endpoints';
import type { ReactNode } from 'react';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';

interface ShortlistNoteFormProps {
  fundId: string;
  nonprofitId: string;
  currentNote: string | undefined;
  onSuccess: () => void;
}

export function ShortlistNoteForm({
  fundId,
  nonprofitId,
  currentNote,
  onSuccess,
}: ShortlistNoteFormProps): ReactNode {
  const form = useApiForm({
    endpoint: shortlistEndpoints.saveShortlistEntry,
    defaultValues: { fund_id: fundId, nonprofit_id: nonprofitId, note: currentNote },
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Save note">
      <TextField
        form={form}
        name="note"
        label="Note"
        kind="paragraph"
        maxLength={MAX_SHORTLIST_NOTE_LENGTH}
        hint="Only this fund’s people read it. Saving an empty note removes it."
      />
    </Form>
  );
}
