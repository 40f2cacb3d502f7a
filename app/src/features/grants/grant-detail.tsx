import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import type { ReactNode } from 'react';
import { findListedItem } from '@/api/find-listed-item';
import { useApiQuery } from '@/api/queries';
import { GrantOutcomes } from '@/features/outcomes/grant-outcomes';
import { Screen } from '@/ui/screen';
import { StatusChip } from '@/ui/status-chip';
import { QueryView } from '@/views/query-view';
import { GrantActions } from './grant-actions';
import { GrantTerms } from './grant-terms';
import { GrantTimeline } from './grant-timeline';
import { GRANT_STATUS_CHIPS } from './labels';
import { SignOffPanel } from './sign-off-panel';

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
          <SignOffPanel grant={grant} />
          <GrantActions grant={grant} />
          {grant.status === 'paid' && <GrantOutcomes grant={grant} />}
          <GrantTimeline grant={grant} />
        </Screen>
      )}
    </QueryView>
  );
}
