import type { ResourceKind } from '@philanthropy/core/library/schemas';
import { useAtom } from 'jotai';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { createStoredAtom } from '@/platform/stored-atoms';
import { Button } from '@/ui/button';
import type { EmptyStateProps } from '@/ui/empty-state';
import { FilterSelect } from '@/ui/filter-select';
import { Column, Row } from '@/ui/layout';
import { buildPlainOptions } from '@/ui/option';
import { SearchInput } from '@/ui/text-input';
import { QueryView } from '@/views/query-view';
import { RecordBrowser } from '@/views/record-browser';
import { useSearchTerm } from '@/views/use-search-term';
import { useResource, useResourceList, useStoredLibrary } from './queries';
import { Reader } from './reader';

const filtersAtom = createStoredAtom<{ searchText?: string; topic?: string }>(
  'library-filters',
  {},
);

const MIN_SEARCH_WIDTH = 160;

function ResourceDetail({ id }: { id: string }): ReactNode {
  return (
    <QueryView query={useResource(id)}>{(resource) => <Reader resource={resource} />}</QueryView>
  );
}

export function ResourceBrowser({
  kind,
  tabs,
}: {
  kind: ResourceKind;
  tabs: ReactNode;
}): ReactNode {
  const [{ searchText = '', topic }, setFilters] = useAtom(filtersAtom);
  const topics = useStoredLibrary()?.topics;
  const q = useSearchTerm(searchText);
  const resources = useResourceList({ kind, topic, q });

  const empty: EmptyStateProps =
    q || topic
      ? {
          title: 'Nothing matches',
          message: 'Try another tab, a shorter search or all topics.',
          children: <Button label="Clear filters" onPress={() => setFilters({})} />,
        }
      : { title: 'Nothing here yet', message: 'Try another tab, or look again soon.' };
  return (
    <RecordBrowser
      title="Learn"
      toolbar={
        <Column gap="md">
          {tabs}
          <Row wrap gap="sm">
            <Column fill style={{ minWidth: MIN_SEARCH_WIDTH }}>
              <SearchInput
                label="Search the library"
                value={searchText}
                onChange={(text) => setFilters({ topic, searchText: text })}
              />
            </Column>
            <FilterSelect
              label="Topic"
              options={buildPlainOptions(topics)}
              value={topic}
              onChange={(newTopic) => setFilters({ searchText, topic: newTopic })}
            />
          </Row>
        </Column>
      }
      list={resources}
      describeRow={({ title, summary }) => ({ title, subtitle: summary })}
      renderDetail={(id) => <ResourceDetail id={id} />}
      empty={{ icon: BookOpen, ...empty }}
    />
  );
}
