import { importEndpoints } from '@philanthropy/core/imports/endpoints';
import type { ImportSummary } from '@philanthropy/core/imports/schemas';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { formatLocalTimestamp } from '@/platform/locale';
import { useCanManage } from '@/session/current-user';
import { joinDetails, type ListRowProps } from '@/ui/list-row';
import { RecordBrowser } from '@/views/record-browser';
import { ImportDetail } from './import-detail';
import { IMPORT_STATUS_CHIPS, KIND_TEXTS } from './labels';
import { NewImport } from './new-import';

function describeImportRow(upload: ImportSummary): ListRowProps {
  return {
    title: KIND_TEXTS[upload.kind].label,
    subtitle: joinDetails(formatLocalTimestamp(upload.created_at), upload.requested_by_name),
    status: IMPORT_STATUS_CHIPS[upload.status],
  };
}

export function ImportsScreen(): ReactNode {
  const canManage = useCanManage();
  return (
    <RecordBrowser
      title="Import"
      backHref="/staff"
      list={useApiList(importEndpoints.listImports, {})}
      describeRow={describeImportRow}
      renderDetail={(id) => <ImportDetail id={id} />}
      create={canManage && { label: 'New import', render: () => <NewImport /> }}
      placeholder={canManage && <NewImport />}
      empty={{
        icon: FileUp,
        title: 'No imports yet',
        message: 'Start a new one to bring records over from a spreadsheet.',
      }}
    />
  );
}
