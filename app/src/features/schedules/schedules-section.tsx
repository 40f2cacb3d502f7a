import { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useAmountFormatter } from '@/ui/amount';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { InlineList } from '@/views/inline-list';
import { describeScheduleRow } from './labels';

export function SchedulesSection({ fundId }: { fundId: string }): ReactNode {
  const formatAmount = useAmountFormatter();
  const schedules = useApiList(scheduleEndpoints.listSchedules, {
    fund_id: fundId,
    has_ended: false,
    limit: 5,
  });
  if (schedules.isPaused && !schedules.data) return null;

  const allSchedulesButton = (
    <Button
      variant="plain"
      label="See all"
      accessibleLabel="See all scheduled grants"
      onPress={() => router.push('/schedules')}
    />
  );
  return (
    <Section title="Scheduled grants" action={allSchedulesButton}>
      <InlineList
        list={schedules}
        emptyMessage="Nothing is scheduled."
        describeRow={(schedule) => ({
          ...describeScheduleRow(schedule, formatAmount),
          onPress: () => router.push(`/schedules?id=${schedule.id}`),
        })}
      />
    </Section>
  );
}
