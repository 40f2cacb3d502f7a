import { reportEndpoints } from '@philanthropy/core/reports/endpoints';
import type { Report } from '@philanthropy/core/reports/schemas';
import { formatCount } from '@philanthropy/core/text/format-count';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useApiList } from '@/api/queries';
import { formatLocalDay } from '@/platform/locale';
import { useAmountFormatter } from '@/ui/amount';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { joinDetails } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { InlineList } from '@/views/inline-list';
import { OutcomeGrid } from './outcome-grid';

const INITIAL_OUTCOME_COUNT = 4;
const GRANT_PAGE_SIZE = 20;

interface SectionProps {
  report: Report;
}

export function OutcomesSection({ report }: SectionProps): ReactNode {
  const { outcomes, outcome_count } = report;
  const [visibleCount, setVisibleCount] = useState(INITIAL_OUTCOME_COUNT);
  const hasMore = visibleCount < outcomes.length;
  return (
    <Section title="Outcomes">
      {outcomes.length === 0 ? (
        <Text tone="muted">No outcomes were reported in this period.</Text>
      ) : (
        <OutcomeGrid outcomes={outcomes.slice(0, visibleCount)} />
      )}
      {hasMore && (
        <Row>
          <Button
            variant="plain"
            label="Show more outcomes"
            onPress={() => setVisibleCount(outcomes.length)}
          />
        </Row>
      )}
      {!hasMore && outcome_count > outcomes.length && (
        <Text tone="muted">The PDF lists all {formatCount(outcome_count, 'outcome')}.</Text>
      )}
    </Section>
  );
}

export function PaidGrantsSection({ report }: SectionProps): ReactNode {
  const { fund_id, year, quarter, currency } = report;
  const formatAmount = useAmountFormatter();
  const input = { fund_id, year, quarter, limit: GRANT_PAGE_SIZE };
  const grants = useApiList(reportEndpoints.listReportedGrants, input);
  return (
    <Section title="Grants">
      <InlineList
        list={grants}
        emptyMessage="No grants in this period."
        describeRow={({
          id,
          nonprofit_name,
          paid_on,
          cause_label,
          amount_minor,
          returned_minor,
        }) => ({
          title: nonprofit_name,
          subtitle: joinDetails(
            formatLocalDay(paid_on),
            cause_label,
            returned_minor > 0 && `${formatAmount(returned_minor, currency)} returned`,
          ),
          value: formatAmount(amount_minor, currency),
          onPress: () => router.push(`/fund?id=${id}`),
        })}
      />
    </Section>
  );
}
