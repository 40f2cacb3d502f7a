import { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import type { Occurrence, Schedule } from '@philanthropy/core/schedules/schemas';
import { END_SENTENCES, SKIP_SENTENCES } from '@philanthropy/core/schedules/sentences';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { GRANT_STATUS_CHIPS } from '@/features/grants/labels';
import { formatLocalDay } from '@/platform/locale';
import type { ListRowProps } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StatusChip, type Status } from '@/ui/status-chip';
import { InlineList } from '@/views/inline-list';
import { QueryView } from '@/views/query-view';
import { SCHEDULE_STATUS_CHIPS } from './labels';
import { ScheduleActions } from './schedule-actions';
import { ScheduleTerms } from './schedule-terms';

const SKIPPED_CHIP: Status = { label: 'Skipped', tone: 'danger' };

function describeOccurrenceRow({
  due_on,
  grant_id,
  grant_status,
  skip_reason,
}: Occurrence): ListRowProps {
  return {
    title: formatLocalDay(due_on),
    subtitle: skip_reason ? SKIP_SENTENCES[skip_reason] : 'Grant recommended',
    status: grant_status ? GRANT_STATUS_CHIPS[grant_status] : SKIPPED_CHIP,
    onPress: grant_id ? () => router.push(`/fund?id=${grant_id}`) : undefined,
  };
}

export function ScheduleDetail({
  id,
  listedSchedule,
}: {
  id: string;
  listedSchedule: Schedule | undefined;
}): ReactNode {
  const scheduleQuery = useApiQuery(
    scheduleEndpoints.getSchedule,
    { id },
    { placeholderData: listedSchedule },
  );
  const occurrences = useApiList(scheduleEndpoints.listOccurrences, { id, limit: 12 });
  return (
    <QueryView query={scheduleQuery}>
      {(schedule) => (
        <Screen
          isName
          eyebrow="Scheduled grant to"
          title={schedule.nonprofit_name}
          actions={<StatusChip {...SCHEDULE_STATUS_CHIPS[schedule.status]} />}
        >
          {schedule.end_reason && (
            <Notice message={`This schedule has ended. ${END_SENTENCES[schedule.end_reason]}`} />
          )}
          <ScheduleTerms schedule={schedule} />
          <ScheduleActions schedule={schedule} />
          <Section title="So far">
            <InlineList
              list={occurrences}
              describeRow={describeOccurrenceRow}
              emptyMessage="Nothing has fallen due."
            />
          </Section>
        </Screen>
      )}
    </QueryView>
  );
}
