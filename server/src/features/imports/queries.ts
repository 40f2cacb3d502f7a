import type { Page, PageInput } from '@philanthropy/core/api/page';
import { createNotFoundError } from '@philanthropy/core/api/refusal';
import type { Import, ImportSummary } from '@philanthropy/core/imports/schemas';
import type { Database, Transaction } from '../../db/connect';
import { fetchPage } from '../../db/fetch-page';
import type { Services } from '../../services';
import { selectUserName } from '../members/queries';

function selectImportSummaries(db: Database) {
  return db
    .selectFrom('imports')

    .select(['imports.id', 'imports.kind', 'imports.status', 'imports.created_at'])
    .select(selectUserName('imports.requested_by').$notNull().as('requested_by_name'));
}

export function listImports({ db }: Services, input: PageInput): Promise<Page<ImportSummary>> {
  return fetchPage(selectImportSummaries(db), input, {
    direction: 'desc',
    keys: { 'imports.sequence': 'integer' },
  });
}

export function getImport(db: Database, importId: string): Promise<Import> {
  return selectImportSummaries(db)
    .select(['imports.revision', 'imports.progress_percent', 'imports.options', 'imports.report'])
    .where('imports.id', '=', importId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function lockImport(
  transaction: Transaction,
  importId: string,
): Promise<Pick<Import, 'status' | 'revision' | 'report'>> {
  return transaction
    .selectFrom('imports')
    .select(['status', 'revision', 'report'])
    .where('id', '=', importId)
    .forUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}
