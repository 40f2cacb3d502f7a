import type { Grant } from '@philanthropy/core/grants/schemas';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { FundGate } from '@/features/funds/fund-gate';
import { canRecommend } from '@/features/funds/selected-fund';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/views/query-view';
import { GrantConfirmation } from './grant-confirmation';
import { RecommendForm } from './recommend-form';

const TITLE = 'Recommend a grant';

export function RecommendScreen(): ReactNode {
  const { nonprofit_id } = useLocalSearchParams<{ nonprofit_id: string }>();
  const nonprofitQuery = useApiQuery(nonprofitEndpoints.getNonprofit, { id: nonprofit_id });
  const [submittedGrant, setSubmittedGrant] = useState<Grant>();

  return (
    <FundGate title={TITLE}>
      {(fund) => {
        if (!nonprofit_id || !canRecommend(fund)) return <Redirect href="/discover" />;
        if (submittedGrant) return <GrantConfirmation grant={submittedGrant} fund={fund} />;
        return (
          <Screen title={TITLE} backHref="/discover">
            <QueryView query={nonprofitQuery}>
              {(nonprofit) => (
                <RecommendForm fund={fund} nonprofit={nonprofit} onSuccess={setSubmittedGrant} />
              )}
            </QueryView>
          </Screen>
        );
      }}
    </FundGate>
  );
}
