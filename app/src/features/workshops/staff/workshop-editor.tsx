import type { InputOf } from '@philanthropy/core/api/endpoint';
import { workshopEndpoints, type Workshop } from '@philanthropy/core/workshops/endpoints';
import type { ReactNode } from 'react';
import { OccasionFields } from '@/features/occasions/staff/occasion-fields';
import {
  buildEmptyTimeValues,
  buildOccasionInput,
  getPastStartConfirmation,
  toOccasionValues,
  type OccasionValues,
} from '@/features/occasions/staff/occasion-values';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm, type ApiForm } from '@/forms/use-api-form';
import { useCurrentUser } from '@/session/current-user';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useSelection } from '@/views/list-detail';

type WorkshopValues = OccasionValues & Pick<Workshop, 'series' | 'join_url'>;

const { createWorkshop, updateWorkshop } = workshopEndpoints;

function WorkshopFields({ form }: { form: ApiForm<WorkshopValues> }): ReactNode {
  return (
    <OccasionFields form={form}>
      <TextField
        form={form}
        name="series"
        label="Series"
        hint="Workshops with the same series are listed together."
      />
      <TextField
        form={form}
        name="join_url"
        label="Joining link"
        kind="url"
        hint="Only registered members see it."
      />
    </OccasionFields>
  );
}

export function NewWorkshopPane(): ReactNode {
  const { replaceSelection } = useSelection();
  const form = useApiForm<InputOf<typeof createWorkshop>, Workshop, WorkshopValues>({
    endpoint: createWorkshop,
    defaultValues: buildEmptyTimeValues(useCurrentUser().time_zone),
    buildInput: buildOccasionInput,
    getConfirmation: getPastStartConfirmation,
    successMessage: 'Workshop added.',
    onSuccess: ({ id }) => replaceSelection(id),
  });
  return (
    <Screen title="New workshop" subtitle="Every member sees it once it is added.">
      <Form form={form} submitLabel="Add workshop">
        <WorkshopFields form={form} />
      </Form>
    </Screen>
  );
}

export function EditWorkshopForm({
  workshop,
  onSuccess,
}: {
  workshop: Workshop;
  onSuccess: () => void;
}): ReactNode {
  const { series, join_url } = workshop;
  const form = useApiForm<InputOf<typeof updateWorkshop>, Workshop, WorkshopValues>({
    endpoint: updateWorkshop,
    defaultValues: { ...toOccasionValues(workshop), series, join_url },
    buildInput: buildOccasionInput,
    successMessage: 'Workshop saved.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Save">
      <WorkshopFields form={form} />
      <Text tone="muted">Registered members are told of a new time or link.</Text>
    </Form>
  );
}
