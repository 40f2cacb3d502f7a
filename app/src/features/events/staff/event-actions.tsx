import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import type { MemberEvent } from '@philanthropy/core/events/schemas';
import type { ReactNode } from 'react';
import { MemberField } from '@/features/members/staff/member-field';
import { isOccasionOpen } from '@/features/occasions/labels';
import { CancelOccasionButton } from '@/features/occasions/staff/cancel-occasion-button';
import { Form } from '@/forms/form';
import { useApiForm } from '@/forms/use-api-form';
import { useCanManage } from '@/session/current-user';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { EditEventForm } from './event-editor';

function InviteForm({ eventId, onSuccess }: { eventId: string; onSuccess: () => void }): ReactNode {
  const form = useApiForm({
    endpoint: eventEndpoints.inviteGuests,
    defaultValues: { id: eventId },
    successMessage: 'Invitations sent.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Send invitations">
      <MemberField
        form={form}
        name="user_ids"
        label="Members"
        isMultiple
        hint="No one is invited twice, and no guest sees who else is invited."
      />
    </Form>
  );
}

export function EventActions({ event }: { event: MemberEvent }): ReactNode {
  if (!useCanManage() || event.is_cancelled) return null;
  return (
    <ButtonRow>
      {isOccasionOpen(event) && (
        <DialogButton variant="filled" label="Invite" title="Invite members">
          {(close) => <InviteForm eventId={event.id} onSuccess={close} />}
        </DialogButton>
      )}
      <DialogButton label="Edit" title="Edit event">
        {(close) => <EditEventForm event={event} onSuccess={close} />}
      </DialogButton>
      <CancelOccasionButton occasion={event} label="Cancel event" />
    </ButtonRow>
  );
}
