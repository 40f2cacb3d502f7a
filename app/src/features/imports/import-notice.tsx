import type { Import } from '@philanthropy/core/imports/schemas';
import { formatCount } from '@philanthropy/core/text/format-count';
import type { ReactNode } from 'react';
import { Notice } from '@/ui/notice';

/** The verdict of the latest run. */
export function ImportNotice({ upload: { status, report } }: { upload: Import }): ReactNode {
  if (status === 'failed' || !report) {
    return (
      <Notice
        tone="danger"
        message="This was interrupted, and nothing was saved. Check the file again."
      />
    );
  }
  if (status === 'imported') {
    return (
      <Notice
        tone="positive"
        message="The import is complete, and the uploaded file has been deleted."
      />
    );
  }
  if (report.problem_count > 0) {
    const problemCount = formatCount(report.problem_count, 'problem');
    return (
      <Notice
        tone="danger"
        message={`${problemCount} to settle before anything is imported. Change how the file is read, or correct it and upload it again.`}
      />
    );
  }
  if (report.created + report.updated === 0) {
    return (
      <Notice message="Everything in this file is already here, so there is nothing to import." />
    );
  }
  return <Notice tone="positive" message="No problems found. Nothing is saved until you import." />;
}
