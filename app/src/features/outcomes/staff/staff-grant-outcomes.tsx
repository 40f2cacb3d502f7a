import type { Grant } from '@philanthropy/core/grants/schemas';
import { outcomeEndpoints } from '@philanthropy/core/outcomes/endpoints';
import type { Outcome } from '@philanthropy/core/outcomes/schemas';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ActionButton } from '@/forms/action-button';
import { useCanManage } from '@/session/current-user';
import { DialogButton } from '@/ui/dialog-button';
import { Row } from '@/ui/layout';
import { GrantOutcomes } from '../grant-outcomes';
import { OutcomeForm } from './outcome-form';

const REMOVAL_CONFIRMATION = {
  title: 'Remove this outcome?',
  message:
    'It leaves the grant, the feed and the reports. A notification that was already sent stays.',
  confirmLabel: 'Remove',
};

function OutcomeControls({ outcome }: { outcome: Outcome }): ReactNode {
  const { id, summary, metric_label, metric_value, reported_on } = outcome;
  return (
    <Row>
      <DialogButton variant="plain" label="Correct" title="Correct outcome">
        {(close) => (
          <OutcomeForm
            endpoint={outcomeEndpoints.updateOutcome}
            defaultValues={{ id, summary, metric_label, metric_value, reported_on }}
            onSuccess={close}
          />
        )}
      </DialogButton>
      <ActionButton
        variant="plain"
        label="Remove"
        endpoint={outcomeEndpoints.deleteOutcome}
        input={{ id }}
        confirmation={REMOVAL_CONFIRMATION}
        successMessage="Outcome removed."
      />
    </Row>
  );
}

export function StaffGrantOutcomes({ grant }: { grant: Grant }): ReactNode {
  const canManage = useCanManage();
  const recordButton = (
    <DialogButton variant="plain" icon={Plus} label="Record outcome">
      {(close) => (
        <OutcomeForm
          endpoint={outcomeEndpoints.recordOutcome}
          defaultValues={{ id: grant.id }}
          onSuccess={close}
        />
      )}
    </DialogButton>
  );
  return (
    <GrantOutcomes
      grant={grant}
      action={canManage && recordButton}
      renderControls={(outcome) => canManage && <OutcomeControls outcome={outcome} />}
    />
  );
}
