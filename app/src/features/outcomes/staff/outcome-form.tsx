import type { InputOf } from '@philanthropy/core/api/endpoint';
import type { outcomeEndpoints } from '@philanthropy/core/outcomes/endpoints';
import { checkMetricComplete } from '@philanthropy/core/outcomes/rules';
import type { ReactNode } from 'react';
import { DateField } from '@/forms/date-field';
import { Form } from '@/forms/form';
import { useApiForm } from '@/forms/use-api-form';
import { useToday } from '@/session/current-user';
import { OutcomeFields } from '../outcome-fields';

type OutcomeEndpoint = typeof outcomeEndpoints.recordOutcome;

interface OutcomeFormProps {
  /** `recordOutcome` or `updateOutcome`, which take the same input. */
  endpoint: OutcomeEndpoint;
  defaultValues: Partial<InputOf<OutcomeEndpoint>>;
  onSuccess: () => void;
}

export function OutcomeForm({ endpoint, defaultValues, onSuccess }: OutcomeFormProps): ReactNode {
  const today = useToday();
  const form = useApiForm({
    endpoint,
    defaultValues: { reported_on: today, ...defaultValues },
    checkInput: checkMetricComplete,
    successMessage: 'Outcome saved.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Save outcome">
      <OutcomeFields form={form} />
      <DateField
        form={form}
        name="reported_on"
        label="Reported on"
        maxDay={today}
        hint="This decides which report shows it."
      />
    </Form>
  );
}
