import { checkImportEditable } from '@philanthropy/core/imports/rules';
import type { Import } from '@philanthropy/core/imports/schemas';
import { useCanManage } from '@/session/current-user';

export function useCanEditImport(upload: Import): boolean {
  return useCanManage() && !checkImportEditable(upload);
}
