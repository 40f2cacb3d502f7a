import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { auditFiltersAtom, type AuditFilterValues } from './audit-filters-atom';

/** Opens the audit log with `filters` in place of the current ones. */
export function AuditLogButton({ filters }: { filters: AuditFilterValues }): ReactNode {
  const setFilters = useSetAtom(auditFiltersAtom);

  function openAuditLog(): void {
    setFilters(filters);
    router.push('/staff/audit');
  }

  return <Button label="Audit log" onPress={openAuditLog} />;
}
