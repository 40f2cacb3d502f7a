import type { Report } from '@philanthropy/core/reports/schemas';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { ExportDialog } from './export-dialog';

export function ExportButton({ report }: { report: Report | undefined }): ReactNode {
  // The dialog keeps the report that was on screen, so a refetch cannot change a previewed image.
  const [exportedReport, setExportedReport] = useState<Report>();
  return (
    <>
      <Button
        variant="filled"
        icon={Share}
        label="Export"
        isDisabled={!report?.grant_count}
        onPress={() => setExportedReport(report)}
      />
      {exportedReport && (
        <ExportDialog report={exportedReport} onClose={() => setExportedReport(undefined)} />
      )}
    </>
  );
}
