import { campaignEndpoints } from '@philanthropy/core/campaigns/endpoints';
import type { Campaign } from '@philanthropy/core/campaigns/schemas';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import type { ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { describePoolRow } from '@/features/pools/describe-pool-row';
import { formatLocalDay } from '@/platform/locale';
import { useToday } from '@/session/current-user';
import { useAmountFormatter } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { useSelection } from '@/views/list-detail';
import { InlineList } from '@/views/inline-list';
import { QueryView } from '@/views/query-view';
import { GoalProgress } from './goal-progress';
import { getCampaignChip } from './labels';

function OtherCurrenciesSection({ campaign }: { campaign: Campaign }): ReactNode {
  const formatAmount = useAmountFormatter();
  if (campaign.other_currencies.length === 0) return null;
  return (
    <Section title="Also granted">
      {campaign.other_currencies.map(({ currency, paid_minor }) => (
        <Fact key={currency} isNumeric label={`In ${currency}`}>
          {formatAmount(paid_minor, currency)}
        </Fact>
      ))}
      <Text variant="small" tone="muted">
        Other currencies aren’t converted, so they don’t count towards the goal.
      </Text>
    </Section>
  );
}

function CampaignPoolsSection({ campaignId }: { campaignId: string }): ReactNode {
  const { selectRecord } = useSelection();
  const pools = useApiList(poolEndpoints.listPools, { campaign_id: campaignId, limit: 5 });
  if (pools.data?.length === 0) return null;
  return (
    <Section title="Pools in this campaign">
      <InlineList
        list={pools}
        emptyMessage="None yet."
        describeRow={(pool) => ({ ...describePoolRow(pool), onPress: () => selectRecord(pool.id) })}
      />
    </Section>
  );
}

interface CampaignDetailProps {
  id: string;
  renderActions: (campaign: Campaign) => ReactNode;
}

export function CampaignDetail({ id, renderActions }: CampaignDetailProps): ReactNode {
  const today = useToday();
  const campaignQuery = useApiQuery(campaignEndpoints.getCampaign, { id });
  return (
    <QueryView query={campaignQuery}>
      {(campaign) => (
        <Screen
          isName
          eyebrow="Campaign"
          title={campaign.title}
          subtitle={campaign.theme}
          actions={<StatusChip {...getCampaignChip(campaign, today)} />}
        >
          <GoalProgress
            paid={campaign.paid_minor}
            goal={campaign.goal_minor}
            currency={campaign.currency}
          />
          <Column gap="md">
            {campaign.description !== '' && <Text>{campaign.description}</Text>}
            <Fact label="First day">{formatLocalDay(campaign.starts_on)}</Fact>
            <Fact label="Last day">{formatLocalDay(campaign.ends_on)}</Fact>
          </Column>
          {renderActions(campaign)}
          <OtherCurrenciesSection campaign={campaign} />
          <CampaignPoolsSection campaignId={id} />
        </Screen>
      )}
    </QueryView>
  );
}
