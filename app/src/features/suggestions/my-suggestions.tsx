import { suggestionEndpoints } from '@philanthropy/core/suggestions/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { formatLocalTimestamp } from '@/platform/locale';
import { Section } from '@/ui/section';
import { useSelection } from '@/views/list-detail';
import { InlineList } from '@/views/inline-list';
import { SUGGESTION_STATUS_CHIPS } from './labels';

export function MySuggestions(): ReactNode {
  const { selectRecord } = useSelection();
  const suggestions = useApiList(suggestionEndpoints.listMySuggestions, { limit: 5 });
  return (
    <Section title="Your suggestions">
      <InlineList
        list={suggestions}
        emptyMessage="None yet."
        describeRow={({ name, status, created_at, nonprofit_id }) => ({
          title: name,
          subtitle: formatLocalTimestamp(created_at),
          status: SUGGESTION_STATUS_CHIPS[status],
          onPress: nonprofit_id ? () => selectRecord(nonprofit_id) : undefined,
        })}
      />
    </Section>
  );
}
