import { setTimeout } from 'node:timers/promises';
import type { Import } from '@philanthropy/core/imports/schemas';
import type { Database } from '../../db/connect';
import type { Job } from '../../jobs/job';
import { redactError } from '../../redact-error';
import { getNow, type Services } from '../../services';
import { inspectUntrustedFile } from './files/inspect-untrusted-file';
import { runImport } from './run-import';
import { deleteFile, loadFile } from './stored-file';

const HEARTBEAT_INTERVAL_MS = 500;

type RunId = Pick<Import, 'id' | 'revision'>;
type Upload = RunId & Pick<Import, 'kind' | 'status' | 'options'> & { requested_by: string };

interface RunState {
  percent: number;
  /** False once the run has ended, or a newer one has replaced it. */
  isCurrent: boolean;
}

/** Updates nothing once the run is superseded, discarded or finished. */
function updateCurrentRun(db: Database, { id, revision }: RunId) {
  return db
    .updateTable('imports')
    .where('id', '=', id)
    .where('revision', '=', revision)
    .where('status', 'in', ['checking', 'importing']);
}

/** Runs beside the import's transaction, which never waits for it, so the pool cannot deadlock. */
async function publishProgress(services: Services, runId: RunId, state: RunState): Promise<void> {
  await setTimeout(HEARTBEAT_INTERVAL_MS);
  while (state.isCurrent) {
    const { numUpdatedRows } = await updateCurrentRun(services.db, runId)
      .set({ progress_percent: state.percent, updated_at: getNow(services) })
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) state.isCurrent = false;
    await setTimeout(HEARTBEAT_INTERVAL_MS);
  }
}

/** The records, the report and the deletion of the file commit together. */
async function runUpload(services: Services, upload: Upload, state: RunState): Promise<void> {
  const bytes = await loadFile(services.db, upload.id);
  const inspection = await inspectUntrustedFile(bytes);
  const shouldCommit = upload.status === 'importing';

  function onProgress(percent: number): void {
    if (!state.isCurrent)
      throw new Error(`Revision ${upload.revision} of the import is superseded`);
    state.percent = percent;
  }

  await services.db.transaction().execute(async (transaction) => {
    const actor = { ...services, caller: { id: upload.requested_by } };
    const { kind, options } = upload;
    const report = await runImport(transaction, actor, {
      kind,
      options,
      bytes,
      inspection,
      shouldCommit,
      onProgress,
    });

    const isImported = shouldCommit && report.problem_count === 0;
    await updateCurrentRun(transaction, upload)
      // The layout holds example cells, which are not kept any longer than the file.
      .set(
        isImported
          ? { status: 'imported', report: { ...report, layout: undefined }, options: {} }
          : { status: 'checked', report },
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    if (isImported) await deleteFile(transaction, upload.id);
  });
}

function logFailure(error: unknown): void {
  console.error(redactError(error).stack);
}

export const runUploadJob: Job<RunId> = {
  name: 'run-upload',
  isLongRunning: true,
  async run(services, runId) {
    const upload = await updateCurrentRun(services.db, runId)
      .set({ updated_at: getNow(services) })
      .returning(['id', 'revision', 'kind', 'status', 'options', 'requested_by'])
      .executeTakeFirst();
    if (!upload) return;

    const state = { percent: 0, isCurrent: true };
    publishProgress(services, runId, state).catch(logFailure);
    try {
      await runUpload(services, upload, state);
    } catch (error) {
      // The job is not retried: money is imported only while somebody expects it.
      const { numUpdatedRows } = await updateCurrentRun(services.db, runId)
        .set({ status: 'failed' })
        .executeTakeFirstOrThrow();
      if (numUpdatedRows > 0n) logFailure(error);
    } finally {
      state.isCurrent = false;
    }
  },
};
