import { outcomeRequestEndpoints } from '@philanthropy/core/outcome-requests/endpoints';
import type { OutcomeRequest } from '@philanthropy/core/outcome-requests/schemas';
import { checkMetricComplete } from '@philanthropy/core/outcomes/rules';
import type { OutcomeContent } from '@philanthropy/core/outcomes/schemas';
import type { ReactNode } from 'react';
import { OutcomeEntry } from '@/features/outcomes/outcome-entry';
import { OutcomeFields } from '@/features/outcomes/outcome-fields';
import { ActionButton } from '@/forms/action-button';
import { Form } from '@/forms/form';
import { useApiForm } from '@/forms/use-api-form';
import { useCanManage } from '@/session/current-user';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Panel } from '@/ui/layout';

const PUBLISH_OPTIONS = {
  endpoint: outcomeRequestEndpoints.publishOutcomeReport,
  successMessage: 'Outcome published.',
};

const DISCARD_CONFIRMATION = {
  title: 'Discard this report?',
  message: 'The member won’t see it, and the nonprofit isn’t told. You can then ask again.',
  confirmLabel: 'Discard',
};

interface EditReportFormProps {
  report: OutcomeContent & { id: string };
  onSuccess: () => void;
}

function EditReportForm({ report, onSuccess }: EditReportFormProps): ReactNode {
  const form = useApiForm({
    ...PUBLISH_OPTIONS,
    defaultValues: report,
    checkInput: checkMetricComplete,
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Publish">
      <OutcomeFields form={form} />
    </Form>
  );
}

/** A submitted report, with the decisions on it. */
export function ReportReview({ request }: { request: OutcomeRequest }): ReactNode {
  const canManage = useCanManage();
  const { id, metric_label, metric_value } = request;
  const report = { id, summary: request.summary ?? '', metric_label, metric_value };
  return (
    <Panel>
      <OutcomeEntry outcome={report} caption="The member doesn’t see this until it is published." />
      {canManage && (
        <ButtonRow>
          <ActionButton variant="filled" label="Publish" {...PUBLISH_OPTIONS} input={report} />
          <DialogButton label="Edit" title="Edit and publish">
            {(close) => <EditReportForm report={report} onSuccess={close} />}
          </DialogButton>
          <ActionButton
            variant="danger"
            label="Discard"
            endpoint={outcomeRequestEndpoints.discardOutcomeReport}
            input={{ id }}
            confirmation={DISCARD_CONFIRMATION}
            successMessage="Report discarded."
          />
        </ButtonRow>
      )}
    </Panel>
  );
}
