import { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import { useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { createStoredAtom } from '@/platform/stored-atoms';
import { useCanManage } from '@/session/current-user';
import { joinDetails } from '@/ui/list-row';
import { buildOptions } from '@/ui/option';
import { Tabs } from '@/ui/tabs';
import { useSelection } from '@/views/list-detail';
import { RecordBrowser } from '@/views/record-browser';
import { SearchField } from '@/views/search-field';
import { RESOURCE_KIND_LABELS } from '../labels';
import { NewResourcePane } from './resource-editor';
import { StaffResourceDetail } from './staff-resource-detail';

const STATUS_OPTIONS = buildOptions({ published: 'Published', draft: 'Drafts' });
const EMPTY_STATES = {
  published: {
    title: 'Nothing is published',
    message: 'Write a guide or a case study, or add a video, for members to find in Learn.',
  },
  draft: { title: 'No drafts', message: 'A new resource stays here until it is published.' },
  search: { title: 'No resources match', message: 'Try other words, or the other tab.' },
};

const statusAtom = createStoredAtom<'published' | 'draft'>('staff-library-status', 'published');

export function StaffLibraryScreen(): ReactNode {
  const [status, setStatus] = useAtom(statusAtom);
  const [q, setSearchTerm] = useState<string>();
  const { replaceSelection } = useSelection();
  const canManage = useCanManage();
  const resources = useApiList(libraryEndpoints.listResources, {
    status,
    q,
  });

  function showDraft({ id }: { id: string }): void {
    setStatus('draft');
    replaceSelection(id);
  }

  return (
    <RecordBrowser
      title="Library"
      backHref="/staff"
      toolbar={
        <>
          <SearchField label="Search the library" term={q} onChange={setSearchTerm} />
          <Tabs options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        </>
      }
      list={resources}
      describeRow={({ title, kind, topics }) => ({
        title,
        subtitle: joinDetails(RESOURCE_KIND_LABELS[kind], topics.join(', ')),
      })}
      renderDetail={(id) => <StaffResourceDetail id={id} />}
      create={
        canManage && {
          label: 'New resource',
          render: () => <NewResourcePane onSuccess={showDraft} />,
        }
      }
      empty={EMPTY_STATES[q ? 'search' : status]}
    />
  );
}
