import { shortlistEndpoints } from '@philanthropy/core/shortlist/endpoints';
import ListMinus from 'lucide-react-native/icons/list-minus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { ActionButton } from '@/forms/action-button';
import { useShortlistEntry, type ShortlistEntryKey } from './use-shortlist-entry';

const REMOVAL_CONFIRMATION = {
  title: 'Remove it from the shortlist?',
  message: 'Everyone’s notes on it are removed too.',
  confirmLabel: 'Remove',
};

export function ShortlistButton(entryKey: ShortlistEntryKey): ReactNode {
  const entry = useShortlistEntry(entryKey);
  const input = { fund_id: entryKey.fundId, nonprofit_id: entryKey.nonprofitId };
  if (!entry) {
    return (
      <ActionButton
        icon={ListPlus}
        label="Add to shortlist"
        endpoint={shortlistEndpoints.saveShortlistEntry}
        input={input}
      />
    );
  }
  return (
    <ActionButton
      icon={ListMinus}
      label="Remove from shortlist"
      endpoint={shortlistEndpoints.removeShortlistEntry}
      input={input}
      confirmation={entry.notes.length > 0 ? REMOVAL_CONFIRMATION : undefined}
    />
  );
}
