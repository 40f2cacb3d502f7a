import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import type { GrantDetail } from '@philanthropy/core/grants/schemas';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { NonprofitFacts } from '@/features/nonprofits/nonprofit-facts';
import { OutcomeRequestSection } from '@/features/outcome-requests/staff/outcome-request-section';
import { StaffGrantOutcomes } from '@/features/outcomes/staff/staff-grant-outcomes';
import { ReviewFlags } from '@/features/review-flags/review-flags';
import { useAmountFormatter } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { GrantTerms } from '../grant-terms';
import { GrantTimeline } from '../grant-timeline';
import { GrantsSection } from '../grants-section';
import { GRANT_STATUS_CHIPS } from '../labels';
import { GrantDecisions } from './grant-decisions';

function ReviewPane({ grant }: { grant: GrantDetail }): ReactNode {
  const formatAmount = useAmountFormatter();
  const fundQuery = useApiQuery(fundEndpoints.getFund, { fund_id: grant.fund_id });
  const nonprofitQuery = useApiQuery(nonprofitEndpoints.getNonprofit, { id: grant.nonprofit_id });
  return (
    <Screen
      isName
      eyebrow="Grant to"
      title={grant.nonprofit_name}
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
      <Section title="Fund">
        <QueryView query={fundQuery}>
          {(fund) => (
            <>
              <Fact label="Name">{fund.name}</Fact>
              <Fact label="Owner">{fund.owner_name}</Fact>
              <Fact isNumeric label="Balance">
                {formatAmount(fund.balance_minor, fund.currency)}
              </Fact>
              <Text variant="small" tone="muted">
                {fund.mission}
              </Text>
            </>
          )}
        </QueryView>
      </Section>
      <Section title="Nonprofit">
        <QueryView query={nonprofitQuery}>
          {(nonprofit) => <NonprofitFacts nonprofit={nonprofit} />}
        </QueryView>
      </Section>
      <GrantsSection
        title="This fund’s grants to them"
        fundId={grant.fund_id}
        nonprofitId={grant.nonprofit_id}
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
