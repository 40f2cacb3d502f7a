import type { ReportedOutcome } from '@philanthropy/core/reports/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { OutcomeEntry } from '@/features/outcomes/outcome-entry';
import { formatLocalDay } from '@/platform/locale';
import { Grid } from '@/ui/layout';
import { joinDetails } from '@/ui/list-row';

/** Outcomes side by side. Each opens its grant. */
export function OutcomeGrid({ outcomes }: { outcomes: readonly ReportedOutcome[] }): ReactNode {
  return (
    <Grid minColumnWidth={320} gap="xxl">
      {outcomes.map((outcome) => (
        <OutcomeEntry
          key={outcome.id}
          outcome={outcome}
          caption={joinDetails(outcome.nonprofit_name, formatLocalDay(outcome.reported_on))}
          onPress={() => router.push(`/fund?id=${outcome.grant_id}`)}
        />
      ))}
    </Grid>
  );
}
