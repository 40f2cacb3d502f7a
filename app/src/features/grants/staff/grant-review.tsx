import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import type { GrantDetail } from '@philanthropy/core/grants/schemas';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { NonprofitFacts } from '@/features/nonprofits/nonprofit-facts';
import { OutcomeRequestSection } from '@/features/outcome-requests/staff/outcome-request-section';
import { StaffGrantOutcomes } from '@/features/outcomes/staff/staff-grant-outcomes';
import { OpenRecordButton } from '@/features/queues/record-links';
import { ReviewFlags } from '@/features/review-flags/review-flags';
import { useAmountFormatter } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { joinDetails } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { useSelection } from '@/views/list-detail';
import { QueryView } from '@/views/query-view';
import { GrantTerms } from '../grant-terms';
import { GrantTimeline } from '../grant-timeline';
import { GrantsSection } from '../grants-section';
import { GRANT_STATUS_CHIPS } from '../labels';
import { GrantDecisions } from './grant-decisions';

function ReviewPane({ grant }: { grant: GrantDetail }): ReactNode {
  const formatAmount = useAmountFormatter();
  const { replaceSelection } = useSelection();
  const fundQuery = useApiQuery(fundEndpoints.getFund, { fund_id: grant.fund_id });
  const nonprofitQuery = useApiQuery(nonprofitEndpoints.getNonprofit, { id: grant.nonprofit_id });
  return (
    <Screen
      isName
      eyebrow={joinDetails('Grant', grant.origin?.reference)}
      title={grant.nonprofit_name}
      subtitle={fundQuery.data && `From ${fundQuery.data.name}`}
      actions={<StatusChip {...GRANT_STATUS_CHIPS[grant.status]} />}
    >
      <GrantTerms grant={grant} />
      {(grant.status === 'submitted' || grant.status === 'approved') && (
        <ReviewFlags grantId={grant.id} />
      )}
      {fundQuery.data && nonprofitQuery.data && (
        <GrantDecisions grant={grant} fund={fundQuery.data} nonprofit={nonprofitQuery.data} />
      )}
      {grant.status === 'paid' && <StaffGrantOutcomes grant={grant} />}
      {grant.status === 'paid' && <OutcomeRequestSection grantId={grant.id} />}
      <Section title="Fund" action={<OpenRecordButton kind="fund" id={grant.fund_id} />}>
        <QueryView query={fundQuery}>
          {(fund) => (
            <>
              <Fact label="Owner">{fund.owner_name}</Fact>
              <Fact isNumeric label="Balance">
                {formatAmount(fund.balance_minor, fund.currency)}
              </Fact>
              {fund.mission !== '' && (
                <Text variant="small" tone="muted">
                  {fund.mission}
                </Text>
              )}
            </>
          )}
        </QueryView>
      </Section>
      <Section
        title="Nonprofit"
        action={<OpenRecordButton kind="nonprofit" id={grant.nonprofit_id} />}
      >
        <QueryView query={nonprofitQuery}>
          {(nonprofit) => <NonprofitFacts nonprofit={nonprofit} />}
        </QueryView>
      </Section>
      <GrantsSection
        title="This fund’s grants to them"
        fundId={grant.fund_id}
        nonprofitId={grant.nonprofit_id}
        onOpen={({ id }) => replaceSelection(id)}
      />
      <GrantTimeline grant={grant} />
    </Screen>
  );
}

/** Everything that a reviewer needs to decide, in one pane. */
export function GrantReview({ id }: { id: string }): ReactNode {
  const grantQuery = useApiQuery(grantEndpoints.getGrant, { id });
  return <QueryView query={grantQuery}>{(grant) => <ReviewPane grant={grant} />}</QueryView>;
}
