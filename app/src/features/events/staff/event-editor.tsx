import type { InputOf } from '@philanthropy/core/api/endpoint';
import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import type { MemberEvent } from '@philanthropy/core/events/schemas';
import type { ReactNode } from 'react';
import { OccasionFields } from '@/features/occasions/staff/occasion-fields';
import {
  buildEmptyTimeValues,
  buildOccasionInput,
  getPastStartConfirmation,
  toOccasionValues,
  type OccasionValues,
} from '@/features/occasions/staff/occasion-values';
import { SelectField, SwitchField } from '@/forms/choice-fields';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm, type ApiForm } from '@/forms/use-api-form';
import { useCurrentUser } from '@/session/current-user';
import { buildOptions } from '@/ui/option';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useSelection } from '@/views/list-detail';
import { EVENT_KIND_LABELS } from '../labels';

type EventValues = OccasionValues & Pick<MemberEvent, 'kind' | 'city' | 'venue' | 'invite_only'>;

const { createEvent, updateEvent } = eventEndpoints;

function EventFields({ form }: { form: ApiForm<EventValues> }): ReactNode {
  return (
    <OccasionFields form={form}>
      <SelectField form={form} name="kind" label="Kind" options={buildOptions(EVENT_KIND_LABELS)} />
      <SwitchField
        form={form}
        name="invite_only"
        label="By invitation only"
        hint="Otherwise every member sees it and can answer."
      />
      <TextField form={form} name="city" label="City" kind="name" />
      <TextField form={form} name="venue" label="Venue" kind="name" isOptional />
    </OccasionFields>
  );
}

export function NewEventPane(): ReactNode {
  const { replaceSelection } = useSelection();
  const { time_zone } = useCurrentUser();
  const form = useApiForm<InputOf<typeof createEvent>, MemberEvent, EventValues>({
    endpoint: createEvent,
    defaultValues: { ...buildEmptyTimeValues(time_zone), kind: 'dinner', invite_only: true },
    buildInput: buildOccasionInput,
    getConfirmation: getPastStartConfirmation,
    successMessage: 'Event added.',
    onSuccess: ({ id }) => replaceSelection(id),
  });
  return (
    <Screen title="New event">
      <Form form={form} submitLabel="Add event">
        <EventFields form={form} />
      </Form>
    </Screen>
  );
}

export function EditEventForm({
  event,
  onSuccess,
}: {
  event: MemberEvent;
  onSuccess: () => void;
}): ReactNode {
  const { kind, city, venue, invite_only } = event;
  const form = useApiForm<InputOf<typeof updateEvent>, MemberEvent, EventValues>({
    endpoint: updateEvent,
    defaultValues: { ...toOccasionValues(event), kind, city, venue, invite_only },
    buildInput: buildOccasionInput,
    successMessage: 'Event saved.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Save">
      <EventFields form={form} />
      <Text tone="muted">Guests are told of a new time, city or venue.</Text>
    </Form>
  );
}
