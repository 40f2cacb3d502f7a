import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { outcomeRequestEndpoints } from '@philanthropy/core/outcome-requests/endpoints';
import type { OutcomeQueue, OutcomeRequest } from '@philanthropy/core/outcome-requests/schemas';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { GrantTerms } from '@/features/grants/grant-terms';
import { StaffGrantOutcomes } from '@/features/outcomes/staff/staff-grant-outcomes';
import { useQueueCounts } from '@/features/queues/use-queue-counts';
import { formatLocalDay } from '@/platform/locale';
import { createStoredAtom } from '@/platform/stored-atoms';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Tabs } from '@/ui/tabs';
import { QueryView } from '@/views/query-view';
import { RecordBrowser } from '@/views/record-browser';
import { OutcomeRequestSection } from './outcome-request-section';

const queueAtom = createStoredAtom<OutcomeQueue>('outcome-queue', 'submitted');

const EMPTY_MESSAGES: Record<OutcomeQueue, string> = {
  submitted: 'Reports from nonprofits wait here until you publish them.',
  overdue: 'No nonprofit is late with its report.',
  not_yet_due: 'A report is requested when a grant is paid to a nonprofit with a contact e-mail.',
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
        <Screen isName eyebrow="Grant to" title={grant.nonprofit_name} subtitle={grant.purpose}>
          <OutcomeRequestSection grantId={grantId} />
          <StaffGrantOutcomes grant={grant} />
          <Section title="The grant">
            <GrantTerms grant={grant} />
          </Section>
        </Screen>
      )}
    </QueryView>
  );
}

export function OutcomeQueueScreen(): ReactNode {
  const [queue, setQueue] = useAtom(queueAtom);
  const counts = useQueueCounts();
  const requests = useApiList(outcomeRequestEndpoints.listOutcomeQueue, { queue });
  const tabs = [
    { value: 'submitted', label: 'To review', count: counts?.outcome_reports },
    { value: 'overdue', label: 'Overdue', count: counts?.overdue_outcomes },
    { value: 'not_yet_due', label: 'Not yet due' },
  ] as const;

  return (
    <RecordBrowser
      title="Outcomes"
      backHref="/staff"
      toolbar={<Tabs options={tabs} value={queue} onChange={setQueue} />}
      list={requests}
      describeRow={(request) => ({
        title: request.nonprofit_name,
        subtitle: describeRequestDay(request),
      })}
      renderDetail={(id) => <RequestDetail grantId={id} />}
      placeholder="Choose a grant"
      empty={{ title: 'Nothing here', message: EMPTY_MESSAGES[queue] }}
    />
  );
}
