import type { ImportKind } from '@philanthropy/core/imports/fields';
import type { ImportReport } from '@philanthropy/core/imports/schemas';
import { ZERO_MINOR } from '@philanthropy/core/money/minor';
import type { ReactNode } from 'react';
import { DEVICE_LOCALE } from '@/platform/locale';
import { useAmountFormatter } from '@/ui/amount';
import { Fact } from '@/ui/fact';
import { Figure } from '@/ui/figure';
import { Grid } from '@/ui/layout';
import { Section } from '@/ui/section';
import { KIND_TEXTS } from './labels';

interface ImportFiguresProps {
  kind: ImportKind;
  report: ImportReport;
  isImported: boolean;
}

/** Draws nothing for zero. */
function CountFact({
  count,
  ...props
}: {
  label: string;
  count: number;
  isTotal?: boolean;
}): ReactNode {
  return (
    <Fact isNumeric {...props}>
      {count > 0 ? count.toLocaleString(DEVICE_LOCALE) : null}
    </Fact>
  );
}

export function ImportFigures({ kind, report, isImported }: ImportFiguresProps): ReactNode {
  const formatAmount = useAmountFormatter();
  const { relatedLabel } = KIND_TEXTS[kind];
  const totals = Object.entries(report.totals);
  const readCount = report.created + report.updated + report.unchanged;
  if (readCount === 0) return null;

  return (
    <Section title={isImported ? 'Result' : 'Dry run'}>
      {totals.length > 0 && (
        <Grid minColumnWidth={170}>
          {totals.map(([currency, total]) => {
            const newTotal = report.created_totals[currency] ?? ZERO_MINOR;
            const note =
              newTotal === total ? undefined : `${formatAmount(newTotal, currency)} of it is new`;
            return (
              <Figure
                key={currency}
                label={`Total in ${currency}`}
                value={formatAmount(total, currency)}
                note={note}
              />
            );
          })}
        </Grid>
      )}
      <CountFact label="New" count={report.created} />
      <CountFact label="Updated" count={report.updated} />
      <CountFact label="Already here" count={report.unchanged} />
      <CountFact label="With a problem" count={report.rows - readCount} />
      <CountFact isTotal label="Rows in the file" count={report.rows} />
      {relatedLabel !== undefined && (
        <CountFact label={relatedLabel} count={report.related_created} />
      )}
    </Section>
  );
}
