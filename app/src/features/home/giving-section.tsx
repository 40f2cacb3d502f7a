import type { Dashboard } from '@philanthropy/core/home/endpoints';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { GivingCharts } from '@/features/reports/charts/giving-charts';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

/** This year's charts. Until its first grant is paid, last year's stand in for them. */
export function GivingSection({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { this_year, last_year, currency } = dashboard;
  const [selectedYear, setSelectedYear] = useState<number>();
  const summaries = [this_year, last_year].filter((summary) => summary.grant_count > 0);
  const summary = summaries.find(({ year }) => year === selectedYear) ?? summaries[0];
  const otherYear = summaries.find((other) => other !== summary)?.year;

  if (!summary) {
    return (
      <Section title={`Giving in ${this_year.year}`}>
        <Text tone="muted">
          Once a grant is paid this year, you’ll see your giving by cause and by quarter here.
        </Text>
      </Section>
    );
  }

  const yearButton = otherYear !== undefined && (
    <Button
      variant="plain"
      label={`Show ${otherYear}`}
      onPress={() => setSelectedYear(otherYear)}
    />
  );
  return (
    <Section title={`Giving in ${summary.year}`} action={yearButton}>
      {this_year.grant_count === 0 && (
        <Text tone="muted">
          No grants have been paid in {this_year.year} yet, so here is last year.
        </Text>
      )}
      <GivingCharts
        summary={summary}
        currency={currency}
        onPress={() => router.push(`/reports?year=${summary.year}`)}
      />
    </Section>
  );
}
