import type { Schedule } from '@philanthropy/core/schedules/schemas';
import type { ReactNode } from 'react';
import { CommonTerms } from '@/features/grants/grant-terms';
import { Fact } from '@/ui/fact';
import { formatFrequency, formatNextDueDay } from './labels';

export function ScheduleTerms({ schedule }: { schedule: Schedule }): ReactNode {
  return (
    <CommonTerms terms={schedule}>
      <Fact label="How often">{formatFrequency(schedule)}</Fact>
      <Fact label="Next due">{formatNextDueDay(schedule)}</Fact>
      <Fact label="Set up by">{schedule.author_name}</Fact>
    </CommonTerms>
  );
}
