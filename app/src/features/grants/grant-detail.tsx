import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { GRANT_TRANSITIONS } from '@philanthropy/core/grants/lifecycle';
import { checkGrantTransition } from '@philanthropy/core/grants/rules';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { findListedItem } from '@/api/find-listed-item';
import { useApiQuery } from '@/api/queries';
import { GrantLetterButton } from '@/features/grant-letters/grant-letter-button';
import { GrantOutcomes } from '@/features/outcomes/grant-outcomes';
import { ActionButton } from '@/forms/action-button';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { StatusChip } from '@/ui/status-chip';
import { QueryView } from '@/views/query-view';
import { GrantTerms } from './grant-terms';
import { GrantTimeline } from './grant-timeline';
import { GRANT_STATUS_CHIPS } from './labels';
import { useGrantActor } from './use-grant-actor';

const CANCEL_CONFIRMATION = {
  title: 'Cancel this grant?',
  message: 'The amount becomes available again. The nonprofit hasn’t been told about it.',
  confirmLabel: 'Cancel grant',
};

function GrantActions({ grant }: { grant: Grant }): ReactNode {
  const actor = useGrantActor(grant.fund_id);
  return (
    <Row wrap>
      {grant.status === 'paid' && <GrantLetterButton grantId={grant.id} />}
      <Button
        label="View nonprofit"
        onPress={() => router.push(`/discover?id=${grant.nonprofit_id}`)}
      />
      {!checkGrantTransition(GRANT_TRANSITIONS.cancel, grant, actor) && (
        <ActionButton
          variant="danger"
          label="Cancel grant"
          endpoint={grantEndpoints.cancelGrant}
          input={{ id: grant.id }}
          confirmation={CANCEL_CONFIRMATION}
          successMessage="Grant cancelled."
        />
      )}
    </Row>
  );
}

export function GrantDetail({ id }: { id: string }): ReactNode {
  const listedGrant = findListedItem(grantEndpoints.listGrants, id);
  const grantQuery = useApiQuery(
    grantEndpoints.getGrant,
    { id },
    { placeholderData: listedGrant && { ...listedGrant, timeline: [] } },
  );
  return (
    <QueryView query={grantQuery}>
      {(grant) => (
        <Screen
          isName
          eyebrow="Grant to"
          title={grant.nonprofit_name}
          actions={<StatusChip {...GRANT_STATUS_CHIPS[grant.status]} />}
        >
          <GrantTerms grant={grant} />
          {grant.status === 'paid' && <GrantOutcomes grant={grant} />}
          <GrantTimeline grant={grant} />
          <GrantActions grant={grant} />
        </Screen>
      )}
    </QueryView>
  );
}
