import type { InputOf } from '@philanthropy/core/api/endpoint';
import { enforceRule } from '@philanthropy/core/api/refusal';
import type { importEndpoints } from '@philanthropy/core/imports/endpoints';
import { checkImportCommittable, checkImportEditable } from '@philanthropy/core/imports/rules';
import type { Import, ImportOptions } from '@philanthropy/core/imports/schemas';
import { sql } from 'kysely';
import { recordActivity } from '../../activity/record-activity';
import type { Transaction } from '../../db/connect';
import { enqueueJob } from '../../jobs/job';
import { getNow, type CallerContext } from '../../services';
import { getImport, lockImport } from './queries';
import { runUploadJob } from './run-upload-job';
import { storeFile } from './stored-file';

async function enqueueRun(
  transaction: Transaction,
  context: CallerContext,
  importId: string,
  changes: { status: 'checking' | 'importing'; options?: ImportOptions },
): Promise<Import> {
  const payload = await transaction
    .updateTable('imports')
    .set({
      ...changes,
      revision: sql`revision + 1`,
      progress_percent: 0,
      requested_by: context.caller.id,
      updated_at: getNow(context),
    })
    .where('id', '=', importId)
    .returning(['id', 'revision'])
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, runUploadJob, payload);
  return getImport(transaction, importId);
}

export function uploadImport(
  context: CallerContext,
  { kind, file }: InputOf<typeof importEndpoints.uploadImport>,
): Promise<Import> {
  return context.db.transaction().execute(async (transaction) => {
    const now = getNow(context);
    const { id } = await transaction
      .insertInto('imports')
      .values({
        kind,
        options: {},
        requested_by: context.caller.id,
        created_at: now,
        updated_at: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await storeFile(transaction, id, file);
    await recordActivity(transaction, context, {
      kind: 'import.uploaded',
      subjectId: id,
      details: { kind },
    });
    return enqueueRun(transaction, context, id, { status: 'checking' });
  });
}

export function setImportOptions(
  context: CallerContext,
  { id, ...options }: InputOf<typeof importEndpoints.setImportOptions>,
): Promise<Import> {
  return context.db.transaction().execute(async (transaction) => {
    enforceRule(checkImportEditable(await lockImport(transaction, id)));
    return enqueueRun(transaction, context, id, { status: 'checking', options });
  });
}

export function commitImport(
  context: CallerContext,
  { id, revision }: InputOf<typeof importEndpoints.commitImport>,
): Promise<Import> {
  return context.db.transaction().execute(async (transaction) => {
    enforceRule(checkImportCommittable(await lockImport(transaction, id), revision));
    return enqueueRun(transaction, context, id, { status: 'importing' });
  });
}

export function discardImport(context: CallerContext, { id }: { id: string }): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    enforceRule(checkImportEditable(await lockImport(transaction, id)));
    await transaction.deleteFrom('imports').where('id', '=', id).execute();
    await recordActivity(transaction, context, { kind: 'import.discarded', subjectId: id });
  });
}
