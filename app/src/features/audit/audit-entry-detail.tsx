import { ACTIVITY_LABELS } from '@philanthropy/core/activity/activity-kinds';
import type { AuditEntry } from '@philanthropy/core/audit/endpoints';
import { isDay } from '@philanthropy/core/calendar/day';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { formatLocalDay, formatLocalTimestamp } from '@/platform/locale';
import { useAmountFormatter, type AmountFormatter } from '@/ui/amount';
import { Button } from '@/ui/button';
import { Fact } from '@/ui/fact';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { useSelection } from '@/views/list-detail';
import { auditFiltersAtom } from './audit-filters';

const BOOLEAN_LABELS: Record<string, string> = { true: 'Yes', false: 'No' };

export function formatEntryAmount(
  { amount_minor, currency }: AuditEntry,
  formatAmount: AmountFormatter,
): string | undefined {
  return amount_minor !== null && currency ? formatAmount(amount_minor, currency) : undefined;
}

function humanizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1).replaceAll('_', ' ');
}

function formatDetail(value: string): string {
  return BOOLEAN_LABELS[value] ?? (isDay(value) ? formatLocalDay(value) : humanizeName(value));
}

export function AuditEntryDetail({ entry }: { entry: AuditEntry }): ReactNode {
  const formatAmount = useAmountFormatter();
  const setFilters = useSetAtom(auditFiltersAtom);
  const { clearSelection } = useSelection();
  const { actor_id, actor_name, fund_id, fund_name } = entry;

  function filterLog(filterName: 'actor' | 'fund', value: string, label: string): void {
    setFilters({ [filterName]: { value, label } });
    clearSelection();
  }

  return (
    <Screen title={ACTIVITY_LABELS[entry.kind]} subtitle={formatLocalTimestamp(entry.at)}>
      <Section title="Entry">
        <Fact label="By">{actor_name ?? 'System'}</Fact>
        <Fact label="Fund">{fund_name}</Fact>
        <Fact label="About">{entry.subject_name}</Fact>
        <Fact isNumeric label="Amount">
          {formatEntryAmount(entry, formatAmount)}
        </Fact>
        <Fact label="Reason">{entry.reason}</Fact>
        {Object.entries(entry.details).map(([name, value]) => (
          <Fact key={name} label={humanizeName(name)}>
            {formatDetail(value)}
          </Fact>
        ))}
      </Section>
      <Row wrap>
        {actor_id && actor_name && (
          <Button
            label="All by this person"
            onPress={() => filterLog('actor', actor_id, actor_name)}
          />
        )}
        {fund_id && fund_name && (
          <Button label="All for this fund" onPress={() => filterLog('fund', fund_id, fund_name)} />
        )}
      </Row>
    </Screen>
  );
}
