import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import {
  IMPORT_FIELDS,
  listMissingFields,
  type ImportField,
} from '@philanthropy/core/imports/fields';
import type { Import, ImportLayout } from '@philanthropy/core/imports/schemas';
import { formatCount } from '@philanthropy/core/text/format-count';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { areAmountsHiddenAtom } from '@/ui/amount';
import { Column } from '@/ui/layout';
import { joinDetails, ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { MappingButton } from './mapping-button';
import { useValueOptions } from './use-value-options';

const MAX_NAMED_UNUSED_COLUMNS = 8;

interface ColumnsSectionProps {
  upload: Import;
  layout: ImportLayout;
}

function useValueLabel({ name }: ImportField, value: string | undefined): string | undefined {
  const options = useValueOptions(name);
  const isFund = name === 'fund_id' && value !== undefined;
  const fund = useApiQuery(fundEndpoints.getFund, { fund_id: value }, { enabled: isFund }).data;
  return isFund
    ? (fund?.name ?? 'One fund')
    : (options?.find((option) => option.value === value)?.label ?? value);
}

function describeAbsentField({ upload, layout }: ColumnsSectionProps, field: ImportField): string {
  if (listMissingFields(upload.kind, layout.sources).includes(field)) return 'Required';
  return field.name === 'fund_id' ? 'Named in each row' : 'Not used';
}

function FieldRow({
  upload,
  layout,
  field,
}: ColumnsSectionProps & { field: ImportField }): ReactNode {
  const source = layout.sources.find((candidate) => candidate.field === field.name);
  const column =
    source?.column_index === undefined ? undefined : layout.columns[source.column_index];
  const valueLabel = useValueLabel(field, source?.value);
  const areExamplesHidden = useAtomValue(areAmountsHiddenAtom);
  // Only exports of this product have minor units, so nobody chooses that column by hand.
  if (field.name === 'amount_minor' && !source) return null;

  const description = joinDetails(
    column && `From “${column.name}”`,
    !areExamplesHidden && column?.example,
    valueLabel && `${valueLabel}, for ${column ? 'empty cells' : 'all rows'}`,
  );
  return (
    <ListRow
      isInline
      title={field.label}
      subtitle={description || describeAbsentField({ upload, layout }, field)}
      accessory={<MappingButton upload={upload} layout={layout} field={field} verb="Change" />}
    />
  );
}

function describeUnusedColumns({ columns, sources }: ImportLayout): string {
  const names = columns
    .filter((_, index) => !sources.some((source) => source.column_index === index))
    .map((column) => column.name);
  if (names.length === 0) return 'Every column of the file is used.';
  const otherCount = names.length - MAX_NAMED_UNUSED_COLUMNS;
  const othersText = otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : '';
  return `Columns left out: ${names.slice(0, MAX_NAMED_UNUSED_COLUMNS).join(', ')}${othersText}.`;
}

export function ColumnsSection({ upload, layout }: ColumnsSectionProps): ReactNode {
  return (
    <Section title="Columns">
      <Column gap="md">
        {IMPORT_FIELDS[upload.kind].map((field) => (
          <FieldRow key={field.name} upload={upload} layout={layout} field={field} />
        ))}
      </Column>
      <Text variant="small" tone="muted">
        {describeUnusedColumns(layout)}
      </Text>
    </Section>
  );
}
