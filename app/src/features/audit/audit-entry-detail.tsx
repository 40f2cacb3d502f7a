import { ACTIVITY_LABELS } from '@philanthropy/core/activity/activity-kinds';
import type { AuditEntry } from '@philanthropy/core/audit/endpoints';
import { isDay } from '@philanthropy/core/calendar/day';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { OpenRecordButton, type RecordKind } from '@/features/queues/record-links';
import { formatLocalDay, formatLocalTimestamp } from '@/platform/locale';
import { useAmountFormatter, type AmountFormatter } from '@/ui/amount';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Fact } from '@/ui/fact';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useSelection } from '@/views/list-detail';
import { auditFiltersAtom } from './audit-filters-atom';

const BOOLEAN_LABELS: Record<string, string> = { true: 'Yes', false: 'No' };

/** The kind of record that `subject_id` refers to, by the prefix of the activity's kind. */
const SUBJECT_KINDS: Partial<Record<string, RecordKind>> = {
  application: 'member',
  grant: 'grant',
  member: 'member',
  nonprofit: 'nonprofit',
  staff: 'member',
};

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
  const { actor_id, actor_name, fund_id, fund_name, subject_id } = entry;
  const subjectKind = SUBJECT_KINDS[entry.kind.slice(0, entry.kind.indexOf('.'))];
  const subjectButton =
    subjectKind && subject_id ? <OpenRecordButton kind={subjectKind} id={subject_id} /> : undefined;

  function filterLog(filterName: 'actor' | 'fund', value: string, label: string): void {
    setFilters({ [filterName]: { value, label } });
    clearSelection();
  }

  return (
    <Screen title={ACTIVITY_LABELS[entry.kind]}>
      <Section title="Details" action={subjectButton}>
        <Fact label="When">{formatLocalTimestamp(entry.at)}</Fact>
        {actor_id === null && <Fact label="Done by">System</Fact>}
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
      {fund_id !== null && fund_name !== null && (
        <Section title="Fund" action={<OpenRecordButton kind="fund" id={fund_id} />}>
          <Text>{fund_name}</Text>
          <ButtonRow>
            <Button
              label="All for this fund"
              onPress={() => filterLog('fund', fund_id, fund_name)}
            />
          </ButtonRow>
        </Section>
      )}
      {actor_id !== null && actor_name !== null && (
        <Section
          title="Done by"
          action={<OpenRecordButton label="Open profile" kind="member" id={actor_id} />}
        >
          <Text>{actor_name}</Text>
          <ButtonRow>
            <Button
              label="All by this person"
              onPress={() => filterLog('actor', actor_id, actor_name)}
            />
          </ButtonRow>
        </Section>
      )}
    </Screen>
  );
}
