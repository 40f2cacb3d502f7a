import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { SuggestionReview } from '@/features/suggestions/staff/suggestion-review';
import { VettingButton } from '@/features/vetting/vetting-button';
import { VettingHistory } from '@/features/vetting/vetting-history';
import { useCanManage } from '@/session/current-user';
import { DialogButton } from '@/ui/dialog-button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { StatusChip } from '@/ui/status-chip';
import { QueryView } from '@/views/query-view';
import { getEligibilityChip } from '../labels';
import { NonprofitProfile } from '../nonprofit-facts';
import { EditNonprofitForm } from './nonprofit-editor';

export function StaffNonprofitDetail({ id }: { id: string }): ReactNode {
  const canManage = useCanManage();
  const nonprofitQuery = useApiQuery(nonprofitEndpoints.getNonprofit, { id });
  return (
    <QueryView query={nonprofitQuery}>
      {(nonprofit) => (
        <Screen
          isName
          eyebrow={nonprofit.region}
          title={nonprofit.name}
          actions={<StatusChip {...getEligibilityChip(nonprofit)} />}
        >
          {canManage && (
            <Row wrap>
              <VettingButton label="Vet" nonprofitIds={[id]} />
              <DialogButton label="Edit" title="Edit nonprofit">
                {(close) => <EditNonprofitForm nonprofit={nonprofit} onSuccess={close} />}
              </DialogButton>
            </Row>
          )}
          <SuggestionReview nonprofit={nonprofit} />
          <NonprofitProfile nonprofit={nonprofit} />
          <VettingHistory nonprofitId={id} />
        </Screen>
      )}
    </QueryView>
  );
}
