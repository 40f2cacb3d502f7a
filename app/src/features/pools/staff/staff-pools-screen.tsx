import { useState, type ReactNode } from 'react';
import { EditCampaignForm, NewCampaignForm } from '@/features/campaigns/staff/campaign-editor';
import { useCanManage } from '@/session/current-user';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Column } from '@/ui/layout';
import { buildOptions } from '@/ui/option';
import { Screen } from '@/ui/screen';
import { Tabs } from '@/ui/tabs';
import { Text } from '@/ui/text';
import { useSelection } from '@/views/list-detail';
import { CAMPAIGN_ID_PREFIX, PoolsBrowser } from '../pools-browser';
import { NewPoolForm } from './pool-editor';
import { PoolManagement } from './pool-management';

const KIND_LABELS = { campaign: 'Campaign', pool: 'Pool' };
const KIND_DESCRIPTIONS = {
  campaign: 'A theme with dates and a goal. Members count their own grants towards it.',
  pool: 'A shared pot. Members pledge to it, grant from their pledge and see their share.',
};

function NewCampaignOrPoolPane(): ReactNode {
  const { replaceSelection } = useSelection();
  const [kind, setKind] = useState<keyof typeof KIND_LABELS>('campaign');
  return (
    <Screen title={`New ${kind}`}>
      <Column>
        <Tabs options={buildOptions(KIND_LABELS)} value={kind} onChange={setKind} />
        <Text tone="muted">{KIND_DESCRIPTIONS[kind]}</Text>
      </Column>
      {kind === 'campaign' ? (
        <NewCampaignForm onSuccess={({ id }) => replaceSelection(CAMPAIGN_ID_PREFIX + id)} />
      ) : (
        <NewPoolForm onSuccess={({ id }) => replaceSelection(id)} />
      )}
    </Screen>
  );
}

export function StaffPoolsScreen(): ReactNode {
  const canManage = useCanManage();
  return (
    <PoolsBrowser
      backHref="/staff"
      create={
        canManage && { label: 'New campaign or pool', render: () => <NewCampaignOrPoolPane /> }
      }
      emptyMessage="Open one for members who want to give together."
      renderPoolSections={(pool) => <PoolManagement pool={pool} />}
      renderCampaignActions={(campaign) =>
        canManage && (
          <ButtonRow>
            <DialogButton label="Edit" title="Edit campaign">
              {(close) => <EditCampaignForm campaign={campaign} onSuccess={close} />}
            </DialogButton>
          </ButtonRow>
        )
      }
    />
  );
}
