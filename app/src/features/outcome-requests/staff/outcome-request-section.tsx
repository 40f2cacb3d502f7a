import { outcomeRequestEndpoints } from '@philanthropy/core/outcome-requests/endpoints';
import { checkRequestTransition } from '@philanthropy/core/outcome-requests/lifecycle';
import type { OutcomeRequest } from '@philanthropy/core/outcome-requests/schemas';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { ActionButton } from '@/forms/action-button';
import { formatLocalDay } from '@/platform/locale';
import { useCanManage, useToday } from '@/session/current-user';
import { ButtonRow } from '@/ui/button-row';
import { Fact } from '@/ui/fact';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { getRequestChip } from './labels';
import { ReportReview } from './report-review';

const SEND_CONFIRMATION = {
  title: 'E-mail the nonprofit?',
  message:
    'Its contact gets the grant letter and a new link to report on. An earlier link stops working.',
  confirmLabel: 'Send',
};

function RequestFacts({ request }: { request: OutcomeRequest }): ReactNode {
  const today = useToday();
  const { status, request_count, requested_on, due_on, submitted_on } = request;
  return (
    <>
      <Fact label="Report">
        <StatusChip {...getRequestChip(request, today)} />
      </Fact>
      <Fact
        label="Last asked"
        note={request_count > 1 ? `${request_count} times in all` : undefined}
      >
        {formatLocalDay(requested_on)}
      </Fact>
      {status === 'awaiting' && <Fact label="Due">{formatLocalDay(due_on)}</Fact>}
      <Fact label="Last received">{submitted_on && formatLocalDay(submitted_on)}</Fact>
    </>
  );
}

function RequestActions({
  grantId,
  request,
}: {
  grantId: string;
  request: OutcomeRequest | null;
}): ReactNode {
  const canManage = useCanManage();
  const canSend = !request || !checkRequestTransition(request, 'awaiting');
  const canWaive = request !== null && !checkRequestTransition(request, 'waived');
  if (!canManage || !(canSend || canWaive)) return null;

  return (
    <ButtonRow>
      {canSend && (
        <ActionButton
          label={request ? 'Ask again' : 'Ask for a report'}
          endpoint={outcomeRequestEndpoints.sendOutcomeRequest}
          input={{ id: grantId }}
          confirmation={SEND_CONFIRMATION}
          successMessage="Request sent."
        />
      )}
      {canWaive && (
        <ActionButton
          label="Stop waiting"
          endpoint={outcomeRequestEndpoints.waiveOutcomeRequest}
          input={{ id: grantId }}
          successMessage="This report is no longer expected."
        />
      )}
    </ButtonRow>
  );
}

/** Where the nonprofit's report on a paid grant stands. */
export function OutcomeRequestSection({ grantId }: { grantId: string }): ReactNode {
  const requestQuery = useApiQuery(outcomeRequestEndpoints.getOutcomeRequest, { id: grantId });
  return (
    <Section title="The nonprofit’s report">
      <QueryView query={requestQuery}>
        {({ request }) => (
          <>
            {request?.status === 'submitted' && <ReportReview request={request} />}
            {request ? (
              <RequestFacts request={request} />
            ) : (
              <Text tone="muted">No letter or request has been e-mailed for this grant.</Text>
            )}
            <RequestActions grantId={grantId} request={request} />
          </>
        )}
      </QueryView>
    </Section>
  );
}
