import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { SuggestionReview } from '@/features/suggestions/staff/suggestion-review';
import { ActionButton } from '@/forms/action-button';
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
              <ActionButton
                variant="filled"
                label="Mark eligible"
                endpoint={nonprofitEndpoints.updateNonprofit}
                input={{ id, eligible: true }}
                successMessage="Vetted as eligible."
              />
              <ActionButton
                variant="danger"
                label="Mark not eligible"
                endpoint={nonprofitEndpoints.updateNonprofit}
                input={{ id, eligible: false }}
                successMessage="Vetted as not eligible."
              />
              <DialogButton label="Edit" title="Edit nonprofit">
                {(close) => <EditNonprofitForm nonprofit={nonprofit} onSuccess={close} />}
              </DialogButton>
            </Row>
          )}
          <SuggestionReview nonprofit={nonprofit} />
          <NonprofitProfile nonprofit={nonprofit} />
        </Screen>
      )}
    </QueryView>
  );
}
