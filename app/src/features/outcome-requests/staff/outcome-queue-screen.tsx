import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { outcomeRequestEndpoints } from '@philanthropy/core/outcome-requests/endpoints';
import type { OutcomeQueue, OutcomeRequest } from '@philanthropy/core/outcome-requests/schemas';
import type { ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { GrantTerms } from '@/features/grants/grant-terms';
import { StaffGrantOutcomes } from '@/features/outcomes/staff/staff-grant-outcomes';
import { QueueBrowser } from '@/features/queues/queue-browser';
import { OpenRecordButton } from '@/features/queues/record-links';
import { useQueueCounts } from '@/features/queues/use-queue-counts';
import { useQueueFilter } from '@/features/queues/use-queue-filter';
import { formatLocalDay } from '@/platform/locale';
import type { EmptyStateProps } from '@/ui/empty-state';
import { joinDetails } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { QueryView } from '@/views/query-view';
import { OutcomeRequestSection } from './outcome-request-section';

const EMPTY_STATES: Record<OutcomeQueue, EmptyStateProps> = {
  submitted: {
    title: 'Nothing to review',
    message: 'Reports from nonprofits wait here until they are published.',
  },
  overdue: { title: 'Nothing is overdue', message: 'No nonprofit is late with its report.' },
  not_yet_due: {
    title: 'No reports expected',
    message: 'A report is requested when a grant is paid to a nonprofit with a contact e-mail.',
  },
};

function describeRequestDay({ status, submitted_on, due_on }: OutcomeRequest): string {
  return status === 'submitted' && submitted_on
    ? `Received ${formatLocalDay(submitted_on)}`
    : `Due ${formatLocalDay(due_on)}`;
}

function RequestDetail({ grantId }: { grantId: string }): ReactNode {
  const grantQuery = useApiQuery(grantEndpoints.getGrant, { id: grantId });
  return (
    <QueryView query={grantQuery}>
      {(grant) => (
        <Screen
          isName
          eyebrow={joinDetails('Grant', grant.origin?.reference)}
          title={grant.nonprofit_name}
        >
          <OutcomeRequestSection grantId={grantId} />
          <StaffGrantOutcomes grant={grant} />
          <Section title="Grant" action={<OpenRecordButton kind="grant" id={grantId} />}>
            <GrantTerms grant={grant} />
          </Section>
        </Screen>
      )}
    </QueryView>
  );
}

export function OutcomeQueueScreen(): ReactNode {
  const counts = useQueueCounts();

  const tabs = [
    { value: 'submitted', label: 'To review', count: counts?.outcome_reports },
    { value: 'overdue', label: 'Overdue', count: counts?.overdue_outcomes },
    { value: 'not_yet_due', label: 'Upcoming' },
  ] as const;
  const { tab: queue, toolbar } = useQueueFilter(tabs);
  const requests = useApiList(outcomeRequestEndpoints.listOutcomeQueue, { queue });

  return (
    <QueueBrowser
      title="Outcomes"
      backHref="/staff"
      toolbar={toolbar}
      list={requests}
      listKey={queue}
      describeRow={(request) => ({
        title: request.nonprofit_name,
        subtitle: describeRequestDay(request),
      })}
      renderDetail={(id) => <RequestDetail grantId={id} />}
      empty={EMPTY_STATES[queue]}
    />
  );
}
