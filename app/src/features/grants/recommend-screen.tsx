import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import type { Grant } from '@philanthropy/core/grants/schemas';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import type { Schedule } from '@philanthropy/core/schedules/schemas';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { FundGate } from '@/features/funds/fund-gate';
import { canRecommend } from '@/features/funds/selected-fund';
import { ScheduleConfirmation } from '@/features/schedules/schedule-confirmation';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/views/query-view';
import { GrantConfirmation } from './grant-confirmation';
import { RecommendForm } from './recommend-form';
import type { RecommendFormProps } from './use-recommend-form';

const TITLE = 'Recommend a grant';

function GiveAgainForm({ grantId, ...props }: RecommendFormProps & { grantId: string }): ReactNode {
  const grantQuery = useApiQuery(grantEndpoints.getGrant, { id: grantId });
  return (
    <QueryView query={grantQuery}>
      {(grant) => <RecommendForm {...props} earlierGrant={grant} />}
    </QueryView>
  );
}

export function RecommendScreen(): ReactNode {
  const { nonprofit_id, grant_id } = useLocalSearchParams<{
    nonprofit_id: string;
    grant_id?: string;
  }>();
  const nonprofitQuery = useApiQuery(nonprofitEndpoints.getNonprofit, { id: nonprofit_id });
  const [result, setResult] = useState<Grant | Schedule>();

  return (
    <FundGate title={TITLE}>
      {(fund) => {
        if (!nonprofit_id || !canRecommend(fund)) return <Redirect href="/discover" />;
        if (result && 'frequency' in result) return <ScheduleConfirmation schedule={result} />;
        if (result) return <GrantConfirmation grant={result} fund={fund} />;
        return (
          <Screen isWide title={TITLE} backHref="/discover">
            <QueryView query={nonprofitQuery}>
              {(nonprofit) => {
                const formProps = { fund, nonprofit, onSuccess: setResult };
                return grant_id ? (
                  <GiveAgainForm {...formProps} grantId={grant_id} />
                ) : (
                  <RecommendForm {...formProps} />
                );
              }}
            </QueryView>
          </Screen>
        );
      }}
    </FundGate>
  );
}
