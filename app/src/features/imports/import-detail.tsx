import { importEndpoints } from '@philanthropy/core/imports/endpoints';
import { isImportRunning } from '@philanthropy/core/imports/rules';
import type { Import } from '@philanthropy/core/imports/schemas';
import { useEffect, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { queryClient } from '@/api/query-client';
import { formatLocalTimestamp } from '@/platform/locale';
import { Column } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { ColumnsSection } from './columns-section';
import { FormatSection } from './format-section';
import { ImportActions } from './import-actions';
import { ImportFigures } from './import-figures';
import { ImportNotice } from './import-notice';
import { IMPORT_STATUS_CHIPS, KIND_TEXTS } from './labels';
import { ProblemsSection } from './problems-section';

const POLL_INTERVAL_MS = 500;

function ImportProgress({ upload }: { upload: Import }): ReactNode {
  const label = upload.status === 'importing' ? 'Importing the file' : 'Checking the file';
  return (
    <Column gap="md">
      <ProgressBar label={label} value={upload.progress_percent} max={100} />
      <Text variant="small" tone="muted" isNumeric>
        {label}: {upload.progress_percent}%. It carries on if you leave this screen.
      </Text>
    </Column>
  );
}

function ImportPane({ upload }: { upload: Import }): ReactNode {
  const { kind, status, report } = upload;
  return (
    <Screen
      eyebrow="Import"
      title={KIND_TEXTS[kind].label}
      subtitle={formatLocalTimestamp(upload.created_at)}
      actions={<StatusChip {...IMPORT_STATUS_CHIPS[status]} />}
    >
      {isImportRunning(upload) ? (
        <ImportProgress upload={upload} />
      ) : (
        <ImportNotice upload={upload} />
      )}
      {report && <ProblemsSection upload={upload} report={report} />}
      {report && <ImportFigures kind={kind} report={report} isImported={status === 'imported'} />}
      <ImportActions upload={upload} />
      {report?.layout && <ColumnsSection upload={upload} layout={report.layout} />}
      {report?.layout && <FormatSection upload={upload} layout={report.layout} />}
    </Screen>
  );
}

export function ImportDetail({ id }: { id: string }): ReactNode {
  const query = useApiQuery(
    importEndpoints.getImport,
    { id },
    {
      refetchInterval: ({ state }) =>
        state.data && isImportRunning(state.data) ? POLL_INTERVAL_MS : false,
    },
  );

  // A run ends after the write that started it, so everything on screen is fetched again then.
  const finishedRevision =
    query.data && !isImportRunning(query.data) ? query.data.revision : undefined;
  useEffect(() => {
    if (finishedRevision !== undefined) void queryClient.invalidateQueries();
  }, [finishedRevision]);

  return <QueryView query={query}>{(upload) => <ImportPane upload={upload} />}</QueryView>;
}
