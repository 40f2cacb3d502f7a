import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import type { MemberEvent } from '@philanthropy/core/events/schemas';
import type { RsvpAnswer } from '@philanthropy/core/occasions/schemas';
import type { ReactNode } from 'react';
import { sendRequest } from '@/api/send-request';
import { useOptimisticWrite } from '@/forms/use-optimistic-write';
import { WriteButton } from '@/forms/write-button';
import { ButtonRow } from '@/ui/button-row';
import { Column } from '@/ui/layout';
import { Notice, type NoticeProps } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useConfirmation, type Confirmation } from '@/ui/use-confirmation';

const LEAVE_FULL_EVENT: Confirmation = {
  title: 'Give up your place?',
  message:
    'This event is full. If you change your mind, you may have to join the end of the waitlist.',
  confirmLabel: 'Give up my place',
};

function describeAnswer(answer: RsvpAnswer, waitlistPosition: number | null): NoticeProps {
  if (answer === 'yes') return { tone: 'positive', message: 'You’re attending.' };
  if (answer === 'no') return { message: 'You’ve declined.' };
  const position = waitlistPosition === null ? '' : `number ${waitlistPosition} `;
  return {
    tone: 'caution',
    message: `You’re ${position}on the waitlist. We’ll tell you when a seat is yours.`,
  };
}

function sendAnswer(id: string, answer: RsvpAnswer | null): Promise<unknown> {
  return answer
    ? sendRequest(eventEndpoints.answerEvent, { id, answer })
    : sendRequest(eventEndpoints.deleteAnswer, { id });
}

export function RsvpControls({ event }: { event: MemberEvent }): ReactNode {
  const [answer, setAnswer] = useOptimisticWrite(`rsvp ${event.id}`, event.my_answer, (newAnswer) =>
    sendAnswer(event.id, newAnswer),
  );
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const isFull = event.seats_left === 0;
  const hasRequestedSeat = answer === 'yes' || answer === 'waitlist';

  async function leaveEvent(newAnswer: 'no' | null): Promise<void> {
    const confirmation = hasRequestedSeat && isFull ? LEAVE_FULL_EVENT : undefined;
    if (await requestConfirmation(confirmation)) setAnswer(newAnswer);
  }

  return (
    <Column gap="md" role="group" aria-label="Your answer">
      {answer && <Notice {...describeAnswer(answer, event.my_waitlist_position)} />}
      <ButtonRow>
        {!hasRequestedSeat && (
          <WriteButton
            variant="filled"
            label={isFull ? 'Yes, join the waitlist' : 'Yes, I’ll attend'}
            onPress={() => setAnswer(isFull ? 'waitlist' : 'yes')}
          />
        )}
        {answer !== 'no' && (
          <WriteButton label="No, I can’t attend" onPress={() => leaveEvent('no')} />
        )}
        {answer && (
          <WriteButton variant="plain" label="Delete my answer" onPress={() => leaveEvent(null)} />
        )}
      </ButtonRow>
      <Text variant="small" tone="muted">
        Only the advisory team sees your answer.
      </Text>
      {confirmationDialog}
    </Column>
  );
}
