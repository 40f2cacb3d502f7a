import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { useCauses } from '@/features/causes/use-causes';
import { Form } from '@/forms/form';
import { useApiForm } from '@/forms/use-api-form';
import { DialogButton } from '@/ui/dialog-button';
import { joinDetails } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { MissionFields } from './mission-fields';

function MissionForm({
  fund: { id, name, mission, focus_causes },
  onSuccess,
}: {
  fund: Fund;
  onSuccess: () => void;
}): ReactNode {
  const form = useApiForm({
    endpoint: fundEndpoints.updateFund,
    defaultValues: { id, name, mission, focus_causes },
    successMessage: 'Mission saved.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Save">
      <MissionFields form={form} />
    </Form>
  );
}

export function MissionSection({ fund }: { fund: Fund }): ReactNode {
  const { getCauseLabel } = useCauses();
  const editButton = fund.my_role === 'owner' && (
    <DialogButton variant="plain" label="Edit mission">
      {(close) => <MissionForm fund={fund} onSuccess={close} />}
    </DialogButton>
  );
  return (
    <Section title="Mission" action={editButton}>
      <Text>{fund.mission || 'No mission has been written yet.'}</Text>
      <Text variant="label" tone="brass">
        {joinDetails(...fund.focus_causes.map(getCauseLabel))}
      </Text>
    </Section>
  );
}
