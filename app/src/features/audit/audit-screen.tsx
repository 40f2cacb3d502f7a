import { ACTIVITY_LABELS } from '@philanthropy/core/activity/activity-kinds';
import { auditEndpoints } from '@philanthropy/core/audit/endpoints';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { DownloadButton } from '@/forms/download-button';
import { formatLocalTimestamp } from '@/platform/locale';
import { useAmountFormatter } from '@/ui/amount';
import { joinDetails } from '@/ui/list-row';
import { BlankPane } from '@/views/blank-pane';
import { RecordBrowser } from '@/views/record-browser';
import { AuditEntryDetail, formatEntryAmount } from './audit-entry-detail';
import { AuditFilters } from './audit-filters';
import { auditFiltersAtom } from './audit-filters-atom';

export function AuditScreen(): ReactNode {
  const formatAmount = useAmountFormatter();
  const { actor, fund, ...otherFilters } = useAtomValue(auditFiltersAtom);
  const filter = { ...otherFilters, actor_id: actor?.value, fund_id: fund?.value };
  const entries = useApiList(auditEndpoints.listAuditEntries, filter);
  return (
    <RecordBrowser
      title="Audit log"
      backHref="/staff"
      actions={
        <DownloadButton
          variant="plain"
          label="CSV"
          accessibleLabel="Export CSV"
          endpoint={auditEndpoints.exportAuditLog}
          input={filter}
        />
      }
      toolbar={<AuditFilters />}
      list={entries}
      describeRow={(entry) => ({
        title: ACTIVITY_LABELS[entry.kind],
        subtitle: joinDetails(
          formatLocalTimestamp(entry.at),
          entry.actor_name ?? 'System',
          entry.fund_name ?? entry.subject_name,
        ),
        value: formatEntryAmount(entry, formatAmount),
      })}
      renderDetail={(_id, entry) => (entry ? <AuditEntryDetail entry={entry} /> : <BlankPane />)}

      empty={{ title: 'No entries match', message: 'Try other dates or fewer filters.' }}
    />
  );
}
