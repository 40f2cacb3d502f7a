import { campaignEndpoints } from '@philanthropy/core/campaigns/endpoints';
import type { Campaign } from '@philanthropy/core/campaigns/schemas';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import type { Pool, PoolStatus } from '@philanthropy/core/pools/schemas';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useAllItems, useApiList } from '@/api/queries';
import { CampaignDetail } from '@/features/campaigns/campaign-detail';
import { CompactGoalProgress } from '@/features/campaigns/goal-progress';
import { getCampaignChip } from '@/features/campaigns/labels';
import { createStoredAtom } from '@/platform/stored-atoms';
import { useToday } from '@/session/current-user';
import { Column } from '@/ui/layout';
import { ListHeading } from '@/ui/list-heading';
import { ListRow } from '@/ui/list-row';
import { Tabs } from '@/ui/tabs';
import { useSelection } from '@/views/list-detail';
import { QueryView } from '@/views/query-view';
import { RecordBrowser, type RecordBrowserProps } from '@/views/record-browser';
import { describePoolRow } from './describe-pool-row';
import { PoolDetail } from './pool-detail';

export const POOLS_TITLE = 'Campaigns & pools';

/** The selection is a pool's ID, or a campaign's ID after this prefix. */
export const CAMPAIGN_ID_PREFIX = 'campaign-';

const TABS = [
  { value: 'open', label: 'Current' },
  { value: 'closed', label: 'Past' },
] as const;

const statusAtom = createStoredAtom<PoolStatus>('pools-status', 'open');

function CampaignRows({ campaigns }: { campaigns: Campaign[] }): ReactNode {
  const today = useToday();
  const { selectedId, selectRecord } = useSelection();
  if (campaigns.length === 0) return null;
  return (
    <>
      <ListHeading title="Campaigns" />
      {campaigns.map((campaign) => (
        <ListRow
          key={campaign.id}
          title={campaign.title}
          subtitle={campaign.theme}
          status={getCampaignChip(campaign, today)}
          isSelected={selectedId === CAMPAIGN_ID_PREFIX + campaign.id}
          onPress={() => selectRecord(CAMPAIGN_ID_PREFIX + campaign.id)}
        >
          <CompactGoalProgress
            paid={campaign.paid_minor}
            goal={campaign.goal_minor}
            currency={campaign.currency}
          />
        </ListRow>
      ))}
    </>
  );
}

interface PoolsBrowserProps extends Pick<
  RecordBrowserProps<Pool>,
  'backHref' | 'create' | 'placeholder'
> {
  /** The fund whose own figures the pools show. */
  fundId?: string;
  emptyMessage?: string;
  renderCampaignActions: (campaign: Campaign) => ReactNode;
  renderPoolSections: (pool: Pool) => ReactNode;
}

/** Campaigns above pools in one list, for members and for staff. */
export function PoolsBrowser({
  fundId,
  emptyMessage = 'The advisory team opens pools around shared causes. They appear here.',
  renderCampaignActions,
  renderPoolSections,
  ...props
}: PoolsBrowserProps): ReactNode {
  const [status, setStatus] = useAtom(statusAtom);
  const campaignsQuery = useAllItems(campaignEndpoints.listCampaigns, {
    has_ended: status === 'closed',
  });
  const pools = useApiList(poolEndpoints.listPools, { fund_id: fundId, status });

  function renderDetail(id: string): ReactNode {
    return id.startsWith(CAMPAIGN_ID_PREFIX) ? (
      <CampaignDetail
        id={id.slice(CAMPAIGN_ID_PREFIX.length)}
        renderActions={renderCampaignActions}
      />
    ) : (
      <PoolDetail id={id} fundId={fundId} renderSections={renderPoolSections} />
    );
  }

  return (
    <RecordBrowser
      {...props}
      title={POOLS_TITLE}
      toolbar={<Tabs options={TABS} value={status} onChange={setStatus} />}
      header={
        <Column gap="none">
          <QueryView query={campaignsQuery}>
            {(campaigns) => <CampaignRows campaigns={campaigns} />}
          </QueryView>
          {Boolean(pools.data?.length) && <ListHeading title="Pools" />}
        </Column>
      }
      list={pools}
      describeRow={describePoolRow}
      renderDetail={renderDetail}
      empty={{
        title: `No ${status} pools`,
        message: emptyMessage,
      }}
    />
  );
}
