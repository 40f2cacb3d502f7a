import { importEndpoints } from '@philanthropy/core/imports/endpoints';
import { checkImportCommittable, isImportRunning } from '@philanthropy/core/imports/rules';
import type { Import, ImportReport } from '@philanthropy/core/imports/schemas';
import { formatCount } from '@philanthropy/core/text/format-count';
import type { ReactNode } from 'react';
import { ActionButton } from '@/forms/action-button';
import { useAmountFormatter } from '@/ui/amount';
import { ButtonRow } from '@/ui/button-row';
import { useSelection } from '@/views/list-detail';
import { KIND_TEXTS } from './labels';
import { useCanEditImport } from './use-can-edit-import';

function CommitButton({ upload, report }: { upload: Import; report: ImportReport }): ReactNode {
  const formatAmount = useAmountFormatter();
  const changeCount = report.created + report.updated;
  if (changeCount === 0) return null;

  const label = `Import ${formatCount(changeCount, KIND_TEXTS[upload.kind].noun)}`;
  const amounts = Object.entries(report.created_totals).map(([currency, total]) =>
    formatAmount(total, currency),
  );
  const amountSentence =
    amounts.length > 0 ? `This enters ${amounts.join(' and ')} in the books. ` : '';
  return (
    <ActionButton
      variant="filled"
      label={label}
      endpoint={importEndpoints.commitImport}
      input={{ id: upload.id, revision: upload.revision }}
      confirmation={{
        title: `${label}?`,
        message: `${amountSentence}An import can’t be undone.`,
        confirmLabel: 'Import',
      }}
    />
  );
}

export function ImportActions({ upload }: { upload: Import }): ReactNode {
  const { clearSelection } = useSelection();
  if (!useCanEditImport(upload)) return null;

  const { id, report, revision, options } = upload;
  const canCommit = !checkImportCommittable(upload, revision);
  return (
    <ButtonRow>
      {report && canCommit && <CommitButton upload={upload} report={report} />}
      {!canCommit && !isImportRunning(upload) && (
        <ActionButton
          label="Check again"
          endpoint={importEndpoints.setImportOptions}
          input={{ id, ...options }}
        />
      )}
      <ActionButton
        variant="danger"
        label="Discard"
        endpoint={importEndpoints.discardImport}
        input={{ id }}
        confirmation={{
          title: 'Discard this upload?',
          message: 'The uploaded file and your choice of columns are deleted.',
          confirmLabel: 'Discard',
        }}
        onSuccess={clearSelection}
      />
    </ButtonRow>
  );
}
