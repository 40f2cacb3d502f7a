import type { ReactNode } from 'react';
import { formatLocalTimestamp } from '@/platform/locale';
import { DialogButton } from '@/ui/dialog-button';
import { Column } from '@/ui/layout';
import { joinDetails } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { ShortlistNoteForm } from './shortlist-note-form';
import { useShortlistEntry, type ShortlistEntryKey } from './use-shortlist-entry';

/** Draws nothing unless the nonprofit is on the fund's shortlist. */
export function ShortlistSection({
  canEdit,
  ...entryKey
}: ShortlistEntryKey & { canEdit: boolean }): ReactNode {
  const entry = useShortlistEntry(entryKey);
  if (!entry) return null;

  const myNote = entry.notes.find((note) => note.is_mine)?.body;
  const noteButton = (
    <DialogButton variant="plain" label={myNote ? 'Edit your note' : 'Add a note'}>
      {(close) => <ShortlistNoteForm {...entryKey} currentNote={myNote} onSuccess={close} />}
    </DialogButton>
  );
  return (
    <Section title="On the shortlist" action={canEdit && noteButton}>
      {entry.notes.length === 0 && (
        <Text tone="muted">
          {entry.added_by_name && `Added by ${entry.added_by_name}. `}No notes yet.
        </Text>
      )}
      {entry.notes.map(({ author_name, body, updated_at }) => (
        <Column key={`${author_name} ${updated_at}`} gap="xs">
          <Text>{body}</Text>
          <Text variant="small" tone="muted">
            {joinDetails(author_name, formatLocalTimestamp(updated_at))}
          </Text>
        </Column>
      ))}
    </Section>
  );
}
