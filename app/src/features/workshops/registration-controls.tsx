import { workshopEndpoints, type Workshop } from '@philanthropy/core/workshops/endpoints';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { ActionButton } from '@/forms/action-button';
import { openLink } from '@/platform/open-link';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import type { Confirmation } from '@/ui/use-confirmation';

const LEAVE_FULL_WORKSHOP: Confirmation = {
  title: 'Give up your seat?',
  message: 'This workshop is full, so you may not be able to register again.',
  confirmLabel: 'Give up my seat',
};

export function RegistrationControls({ workshop }: { workshop: Workshop }): ReactNode {
  const { id, join_url, is_registered } = workshop;
  const isFull = workshop.seats_left === 0;

  if (!is_registered || join_url === null) {
    return (
      <Column gap="md">
        {isFull && <Notice message="This workshop is full. A seat opens if someone cancels." />}
        <ButtonRow>
          <ActionButton
            variant="filled"
            label="Register"
            isDisabled={isFull}
            endpoint={workshopEndpoints.createRegistration}
            input={{ id }}
          />
        </ButtonRow>
      </Column>
    );
  }
  return (
    <Column gap="md">
      <Notice tone="positive" message="You’re registered." />
      <ButtonRow>
        <Button
          variant="filled"
          icon={Video}
          label="Join workshop"
          onPress={() => openLink(join_url)}
        />
        <ActionButton
          label="Cancel registration"
          endpoint={workshopEndpoints.cancelRegistration}
          input={{ id }}
          confirmation={isFull ? LEAVE_FULL_WORKSHOP : undefined}
          successMessage="Registration cancelled."
        />
      </ButtonRow>
      <Text variant="small" tone="muted" selectable>
        {join_url}
      </Text>
    </Column>
  );
}
