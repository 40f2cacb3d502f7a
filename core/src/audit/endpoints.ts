import { ACTIVITY_LABELS, type ActivityKind } from '../activity/activity-kinds';
import { createFileSchema, defineEndpoint } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';

const kindSchema = schema.oneOf(Object.keys(ACTIVITY_LABELS) as ActivityKind[]);

/** The days are inclusive, in the organisation's time zone. */
const filterFields = schema.partial({
  kind: kindSchema,
  actor_id: schema.uuid(),
  fund_id: schema.uuid(),
  from: schema.day(),
  to: schema.day(),
});
const filterSchema = schema.object(filterFields);
export type AuditFilter = schema.Infer<typeof filterSchema>;

const auditEntrySchema = schema.object({
  id: schema.string(),
  at: schema.timestamp(),
  kind: kindSchema,
  /** Null where the operator or a background job acted. */
  actor_id: schema.nullable(schema.uuid()),
  actor_name: schema.nullable(schema.string()),
  fund_id: schema.nullable(schema.uuid()),
  fund_name: schema.nullable(schema.string()),
  subject_id: schema.nullable(schema.uuid()),
  /** The name or title of what the entry is about. For a grant, that is its recipient. */
  subject_name: schema.nullable(schema.string()),
  amount_minor: schema.nullable(schema.minor()),
  currency: schema.nullable(schema.string()),
  reason: schema.nullable(schema.string()),
  /** The other recorded details, as text by label. */
  details: schema.record(schema.string()),
});
export type AuditEntry = schema.Infer<typeof auditEntrySchema>;

export const auditEndpoints = {
  listAuditEntries: defineEndpoint({
    method: 'GET',
    path: '/audit-log',
    summary: 'List who did what, latest first',
    access: 'staff_read',
    input: schema.object({ ...filterFields, ...pageFields }),
    output: createPageSchema(auditEntrySchema),
  }),
  exportAuditLog: defineEndpoint({
    method: 'GET',
    path: '/audit-log.csv',
    summary: 'Export the audit log',
    access: 'staff_read',
    input: filterSchema,
    output: createFileSchema('text/csv; charset=utf-8'),
  }),
};
