import type { AuditFilter } from '@philanthropy/core/audit/endpoints';
import { createStoredAtom } from '@/platform/stored-atoms';
import type { Option } from '@/ui/option';

/** A person or a fund is chosen from a record, so the filter keeps its name with its ID. */
export type AuditFilterValues = Pick<AuditFilter, 'kind' | 'from' | 'to'> & {
  actor?: Option;
  fund?: Option;
};

export const auditFiltersAtom = createStoredAtom<AuditFilterValues>('audit-filters', {});
