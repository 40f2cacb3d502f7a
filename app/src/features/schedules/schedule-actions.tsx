import { checkAuthorOrOwner } from '@philanthropy/core/grants/rules';
import { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import type { Schedule } from '@philanthropy/core/schedules/schemas';
import type { ReactNode } from 'react';
import { useGrantActor } from '@/features/grants/use-grant-actor';
import { ActionButton } from '@/forms/action-button';
import { useToday } from '@/session/current-user';
import { ButtonRow } from '@/ui/button-row';

const END_CONFIRMATION = {
  title: 'End this schedule?',
  message: 'No further grants are recommended. Those already recommended carry on.',
  confirmLabel: 'End schedule',
};

const OVERDUE_CONFIRMATION = {
  title: 'Recommend it today?',
  message: 'Its day passed during the pause, so the grant is recommended as soon as you resume.',
  confirmLabel: 'Resume',
};

export function ScheduleActions({ schedule }: { schedule: Schedule }): ReactNode {
  const { id, status } = schedule;
  const actor = useGrantActor(schedule.fund_id);
  const today = useToday();
  if (status === 'ended' || checkAuthorOrOwner(schedule.author_id, actor)) return null;

  const isOverdue = schedule.frequency === 'once' && schedule.starts_on < today;
  return (
    <ButtonRow>
      {status === 'active' ? (
        <ActionButton
          label="Pause"
          endpoint={scheduleEndpoints.setScheduleStatus}
          input={{ id, status: 'paused' }}
          successMessage="Schedule paused."
        />
      ) : (
        <ActionButton
          variant="filled"
          label="Resume"
          endpoint={scheduleEndpoints.setScheduleStatus}
          input={{ id, status: 'active' }}
          confirmation={isOverdue ? OVERDUE_CONFIRMATION : undefined}
          successMessage="Schedule resumed."
        />
      )}
      <ActionButton
        variant="danger"
        label="End schedule"
        endpoint={scheduleEndpoints.setScheduleStatus}
        input={{ id, status: 'ended' }}
        confirmation={END_CONFIRMATION}
        successMessage="Schedule ended."
      />
    </ButtonRow>
  );
}
