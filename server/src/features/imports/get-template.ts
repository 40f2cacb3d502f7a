import {
  IMPORT_FIELDS,
  type ImportFieldName,
  type ImportKind,
} from '@philanthropy/core/imports/fields';
import { createCsv } from '../../documents/csv';
import type { FileResponse } from '../../http/route';

/** Fields that exports have, and that nobody types. */
const OMITTED_FIELDS: readonly ImportFieldName[] = ['fund_id', 'amount_minor', 'status'];

export async function getImportTemplate({ kind }: { kind: ImportKind }): Promise<FileResponse> {
  const columns = IMPORT_FIELDS[kind]
    .filter(({ name }) => !OMITTED_FIELDS.includes(name))
    .map(({ label }) => ({ header: label, getValue: () => null }));
  return { fileName: `${kind}-template.csv`, body: createCsv(columns, []) };
}
