import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { CONTRIBUTION_ID_PREFIX } from '@philanthropy/core/contributions/path';
import type { ReactNode } from 'react';
import { findListedItem } from '@/api/find-listed-item';
import { useApiQuery } from '@/api/queries';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { StatusChip } from '@/ui/status-chip';
import { useSelection } from '@/views/list-detail';
import { QueryView } from '@/views/query-view';
import { ContributionFacts } from './contribution-facts';
import { getContributionStatus } from './describe-contribution-row';

export function ContributionDetail({ id }: { id: string }): ReactNode {
  const { selectRecord } = useSelection();
  const contributionQuery = useApiQuery(
    contributionEndpoints.getContribution,
    { id },
    { placeholderData: findListedItem(contributionEndpoints.listContributions, id) },
  );
  return (
    <QueryView query={contributionQuery}>
      {(contribution) => (
        <Screen
          title="Contribution"
          actions={<StatusChip {...getContributionStatus(contribution)} />}
        >
          <ContributionFacts
            contribution={contribution}
            actions={
              contribution.replacement_id !== null && (
                <Button
                  label="See the corrected entry"
                  onPress={() => selectRecord(CONTRIBUTION_ID_PREFIX + contribution.replacement_id)}
                />
              )
            }
          />
        </Screen>
      )}
    </QueryView>
  );
}
