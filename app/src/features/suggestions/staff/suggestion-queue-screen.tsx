import { suggestionEndpoints } from '@philanthropy/core/suggestions/endpoints';
import type { ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { useCauses } from '@/features/causes/use-causes';
import { describeNonprofitRow } from '@/features/nonprofits/labels';
import { StaffNonprofitDetail } from '@/features/nonprofits/staff/staff-nonprofit-detail';
import { QueueBrowser } from '@/features/queues/queue-browser';

export function SuggestionQueueScreen(): ReactNode {
  const { getCauseLabel } = useCauses();
  const nonprofits = useApiList(suggestionEndpoints.listSuggestionQueue, {});
  return (
    <QueueBrowser
      title="Suggestions"
      backHref="/staff"
      list={nonprofits}
      describeRow={(nonprofit) => describeNonprofitRow(nonprofit, getCauseLabel)}
      renderDetail={(id) => <StaffNonprofitDetail id={id} />}
      empty={{
        title: 'No one is waiting',
        message: 'A nonprofit that a member suggests stays here until it is vetted.',
      }}
    />
  );
}
