import type { Refusal } from '../api/refusal';
import type { Import, ImportProblem } from './schemas';

export function isImportRunning({ status }: Pick<Import, 'status'>): boolean {
  return status === 'checking' || status === 'importing';
}

/** An upload can be changed or discarded until its commit starts. */
export function checkImportEditable({ status }: Pick<Import, 'status'>): Refusal | undefined {
  const isCommitted = status === 'importing' || status === 'imported';
  return isCommitted ? { error: 'invalid_transition', status } : undefined;
}

/** Only the dry run that was reviewed can be committed, and only if it found no problem. */
export function checkImportCommittable(
  { status, report, revision }: Pick<Import, 'status' | 'report' | 'revision'>,
  reviewedRevision: number,
): Refusal | undefined {
  const isReady =
    status === 'checked' && report?.problem_count === 0 && revision === reviewedRevision;
  return isReady ? undefined : { error: 'invalid_transition', status };
}

/** `Row 4, Amount`. */
export function describeProblemLocation({ row, column }: ImportProblem): string {
  return [row !== null && `Row ${row}`, column].filter(Boolean).join(', ') || 'Whole file';
}
