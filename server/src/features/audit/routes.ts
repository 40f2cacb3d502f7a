import { ACTIVITY_LABELS } from '@philanthropy/core/activity/activity-kinds';
import type { Page, PageInput } from '@philanthropy/core/api/page';
import {
  auditEndpoints,
  type AuditEntry,
  type AuditFilter,
} from '@philanthropy/core/audit/endpoints';
import { fetchPage, type PageOrder } from '../../db/fetch-page';
import { createCsv, toCsvAmount, type CsvColumn } from '../../documents/csv';
import { iterateRows } from '../../documents/iterate-rows';
import { defineRoute, type FileResponse } from '../../http/route';
import { getToday, type Services } from '../../services';
import type { Feature } from '../feature';
import { selectAuditEntries } from './select-audit-entries';

const AUDIT_ORDER: PageOrder = {
  direction: 'desc',
  keys: { 'activity.created_at': 'timestamp', 'activity.id': 'integer' },
};

const CSV_COLUMNS: CsvColumn<AuditEntry>[] = [
  { header: 'Time (UTC)', getValue: (entry) => entry.at },
  { header: 'Action', getValue: (entry) => ACTIVITY_LABELS[entry.kind] },
  { header: 'By', getValue: (entry) => entry.actor_name ?? 'System' },
  { header: 'Fund', getValue: (entry) => entry.fund_name },
  { header: 'About', getValue: (entry) => entry.subject_name },
  {
    header: 'Amount',
    getValue: ({ amount_minor, currency }) =>
      amount_minor !== null && currency ? toCsvAmount(amount_minor, currency) : null,
  },
  { header: 'Currency', getValue: (entry) => entry.currency },
  { header: 'Reason', getValue: (entry) => entry.reason },
  {
    header: 'Details',
    getValue: ({ details }) =>
      Object.entries(details)
        .map(([name, value]) => `${name}: ${value}`)
        .join('; '),
  },
  { header: 'Actor ID', getValue: (entry) => entry.actor_id },
  { header: 'Record ID', getValue: (entry) => entry.subject_id },
];

function listAuditEntries(
  services: Services,
  input: AuditFilter & PageInput,
): Promise<Page<AuditEntry>> {
  return fetchPage(selectAuditEntries(services, input), input, AUDIT_ORDER);
}

async function exportAuditLog(services: Services, filter: AuditFilter): Promise<FileResponse> {
  const entries = iterateRows(selectAuditEntries(services, filter), AUDIT_ORDER);
  return { fileName: `audit-log-${getToday(services)}.csv`, body: createCsv(CSV_COLUMNS, entries) };
}

export const auditFeature: Feature = {
  routes: [
    defineRoute(auditEndpoints.listAuditEntries, listAuditEntries),
    defineRoute(auditEndpoints.exportAuditLog, exportAuditLog),
  ],
};
