import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { EditCampaignForm, NewCampaignForm } from '@/features/campaigns/staff/campaign-editor';
import { useCanManage } from '@/session/current-user';
import { DialogButton } from '@/ui/dialog-button';
import { Row } from '@/ui/layout';
import { useSelection } from '@/views/list-detail';
import { CAMPAIGN_ID_PREFIX, PoolsBrowser } from '../pools-browser';
import { NewPoolForm } from './pool-editor';
import { PoolManagement } from './pool-management';

function CreateButtons(): ReactNode {
  const { selectRecord } = useSelection();

  function showCreatedRecord(selectionId: string, closeDialog: () => void): void {
    closeDialog();
    selectRecord(selectionId);
  }

  return (
    <Row wrap>
      <DialogButton variant="plain" icon={Plus} label="New campaign">
        {(close) => (
          <NewCampaignForm
            onSuccess={({ id }) => showCreatedRecord(CAMPAIGN_ID_PREFIX + id, close)}
          />
        )}
      </DialogButton>
      <DialogButton variant="plain" icon={Plus} label="New pool">
        {(close) => <NewPoolForm onSuccess={({ id }) => showCreatedRecord(id, close)} />}
      </DialogButton>
    </Row>
  );
}

export function StaffPoolsScreen(): ReactNode {
  const canManage = useCanManage();
  return (
    <PoolsBrowser
      backHref="/staff"
      actions={canManage && <CreateButtons />}
      placeholder="Choose a campaign or a pool"
      renderPoolSections={(pool) => <PoolManagement pool={pool} />}
      renderCampaignActions={(campaign) =>
        canManage && (
          <Row>
            <DialogButton label="Edit campaign">
              {(close) => <EditCampaignForm campaign={campaign} onSuccess={close} />}
            </DialogButton>
          </Row>
        )
      }
    />
  );
}
