import type { Schedule } from '@philanthropy/core/schedules/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Panel } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ScheduleTerms } from './schedule-terms';

export function ScheduleConfirmation({ schedule }: { schedule: Schedule }): ReactNode {
  return (
    <Screen
      eyebrow="Thank you"
      title="Grant scheduled"
      subtitle="Nothing is held until it falls due. It then becomes a recommendation like any other, and we’ll tell you."
    >
      <Panel gap="md">
        <Text variant="strong">{schedule.nonprofit_name}</Text>
        <ScheduleTerms schedule={schedule} />
      </Panel>
      <ButtonRow>
        <Button
          variant="filled"
          label="See this schedule"
          onPress={() => router.replace(`/schedules?id=${schedule.id}`)}
        />
        <Button label="Done" onPress={() => goBack('/discover')} />
      </ButtonRow>
    </Screen>
  );
}
