import type { FieldMessages } from '@philanthropy/core/api/validate-input';
import { checkDayOrder } from '@philanthropy/core/calendar/check-day-order';
import { addMonths, getQuarter, getYear, isDay, type Day } from '@philanthropy/core/calendar/day';
import { getPeriodRange, type DayRange } from '@philanthropy/core/calendar/period';
import { statementEndpoints } from '@philanthropy/core/statements/endpoints';
import { useState, type ReactNode } from 'react';
import { DownloadButton } from '@/forms/download-button';
import { FieldFrame } from '@/forms/field';
import { toFieldMessages } from '@/forms/field-messages';
import { useToday } from '@/session/current-user';
import { ButtonRow } from '@/ui/button-row';
import { DateInput } from '@/ui/date-input';
import { Column, Grid } from '@/ui/layout';
import { OptionRow } from '@/ui/option';

function listPresets(today: Day): (DayRange & { label: string })[] {
  const year = getYear(today);
  const dayInLastQuarter = addMonths(today, -3);
  const lastQuarter = { year: getYear(dayInLastQuarter), quarter: getQuarter(dayInLastQuarter) };
  return [
    { label: 'This year so far', firstDay: `${year}-01-01`, lastDay: today },
    { label: 'Last quarter', ...getPeriodRange(lastQuarter) },
    { label: 'Last year', ...getPeriodRange({ year: year - 1 }) },
  ];
}

function findDayErrors(days: { starts_on: Day; ends_on: Day }): FieldMessages | undefined {
  if (!isDay(days.starts_on)) return { starts_on: 'Choose a date.' };
  if (!isDay(days.ends_on)) return { ends_on: 'Choose a date.' };
  const refusal = checkDayOrder(days);
  return refusal && toFieldMessages(refusal);
}

interface DayInputProps {
  label: string;
  value: Day;
  error: string | undefined;
  onChange: (day: Day) => void;
}

function DayInput({ error, ...props }: DayInputProps): ReactNode {
  return (
    <FieldFrame label={props.label} error={error}>
      <DateInput mode="date" isInvalid={error !== undefined} {...props} />
    </FieldFrame>
  );
}

export function StatementPicker({ fundId }: { fundId: string }): ReactNode {
  const { getStatementPdf, getStatementCsv } = statementEndpoints;
  const today = useToday();
  const [{ firstDay, lastDay }, setRange] = useState<DayRange>({
    firstDay: `${getYear(today)}-01-01`,
    lastDay: today,
  });
  const input = { fund_id: fundId, starts_on: firstDay, ends_on: lastDay };
  const errors = findDayErrors(input);
  const buttonProps = { input, isDisabled: errors !== undefined };

  return (
    <>
      <Column gap="none" role="radiogroup" aria-label="Period">
        {listPresets(today).map((preset) => (
          <OptionRow
            key={preset.label}
            role="radio"
            label={preset.label}
            isChecked={preset.firstDay === firstDay && preset.lastDay === lastDay}
            onPress={() => setRange(preset)}
          />
        ))}
      </Column>
      <Grid minColumnWidth={160} gap="md">
        <DayInput
          label="First day"
          value={firstDay}
          error={errors?.starts_on}
          onChange={(day) => setRange({ firstDay: day, lastDay })}
        />
        <DayInput
          label="Last day"
          value={lastDay}
          error={errors?.ends_on}
          onChange={(day) => setRange({ firstDay, lastDay: day })}
        />
      </Grid>
      <ButtonRow>
        <DownloadButton variant="filled" label="PDF" endpoint={getStatementPdf} {...buttonProps} />
        <DownloadButton label="Spreadsheet (CSV)" endpoint={getStatementCsv} {...buttonProps} />
      </ButtonRow>
    </>
  );
}
