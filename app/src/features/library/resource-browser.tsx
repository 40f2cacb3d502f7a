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
import { QueryView } from '@/views/query-view';
import { RecordBrowser } from '@/views/record-browser';
import { SearchField } from '@/views/search-field';
import { useResource, useResourceList, useStoredLibrary } from './queries';
import { Reader } from './reader';

const filtersAtom = createStoredAtom<{ q?: string; topic?: string }>('library-filters', {});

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
  const [{ q, topic }, setFilters] = useAtom(filtersAtom);
  const topics = useStoredLibrary()?.topics;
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
              <SearchField
                label="Search the library"
                term={q}
                onChange={(term) => setFilters({ topic, q: term })}
              />
            </Column>
            <FilterSelect
              label="Topic"
              options={buildPlainOptions(topics)}
              value={topic}
              onChange={(newTopic) => setFilters({ q, topic: newTopic })}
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
