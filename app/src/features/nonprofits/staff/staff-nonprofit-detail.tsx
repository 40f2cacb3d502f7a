import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { describeGrantRow } from '@/features/grants/labels';
import { openRecord } from '@/features/queues/record-links';
import { SuggestionReview } from '@/features/suggestions/staff/suggestion-review';
import { VettingButton } from '@/features/vetting/vetting-button';
import { VettingHistory } from '@/features/vetting/vetting-history';
import { useCanManage } from '@/session/current-user';
import { useAmountFormatter } from '@/ui/amount';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { joinDetails } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StatusChip } from '@/ui/status-chip';
import { InlineList } from '@/views/inline-list';
import { QueryView } from '@/views/query-view';
import { getEligibilityChip } from '../labels';
import { NonprofitProfile } from '../nonprofit-facts';
import { EditNonprofitForm } from './nonprofit-editor';

function ReceivedGrants({ nonprofitId }: { nonprofitId: string }): ReactNode {
  const formatAmount = useAmountFormatter();
  const grants = useApiList(grantEndpoints.listGrantQueue, { nonprofit_id: nonprofitId, limit: 5 });
  return (
    <Section title="Grants">
      <InlineList
        list={grants}
        emptyMessage="None yet."
        describeRow={(grant) => ({
          ...describeGrantRow(grant, formatAmount),
          title: grant.fund_name,
          onPress: () => openRecord('grant', grant.id),
        })}
      />
    </Section>
  );
}

export function StaffNonprofitDetail({ id }: { id: string }): ReactNode {
  const canManage = useCanManage();
  const nonprofitQuery = useApiQuery(nonprofitEndpoints.getNonprofit, { id });
  return (
    <QueryView query={nonprofitQuery}>
      {(nonprofit) => (
        <Screen
          isName
          eyebrow={joinDetails('Nonprofit', nonprofit.region)}
          title={nonprofit.name}
          actions={<StatusChip {...getEligibilityChip(nonprofit)} />}
        >
          {canManage && (
            <ButtonRow>
              <VettingButton label="Vet" nonprofitIds={[id]} />
              <DialogButton label="Edit" title="Edit nonprofit">
                {(close) => <EditNonprofitForm nonprofit={nonprofit} onSuccess={close} />}
              </DialogButton>
            </ButtonRow>
          )}
          <SuggestionReview nonprofit={nonprofit} />
          <NonprofitProfile nonprofit={nonprofit} />
          <VettingHistory nonprofitId={id} />
          <ReceivedGrants nonprofitId={id} />
        </Screen>
      )}
    </QueryView>
  );
}
