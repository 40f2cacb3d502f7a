import type { Import, ImportLayout } from '@philanthropy/core/imports/schemas';
import type { ReactNode } from 'react';
import { Fact } from '@/ui/fact';
import { Section } from '@/ui/section';
import { FormatButton } from './format-button';
import { DATE_ORDER_LABELS, DECIMAL_SEPARATOR_LABELS } from './labels';

export function FormatSection({
  upload,
  layout,
}: {
  upload: Import;
  layout: ImportLayout;
}): ReactNode {
  const { sheet, header_row, date_order, decimal_separator } = layout;
  return (
    <Section title="Format" action={<FormatButton upload={upload} layout={layout} verb="Change" />}>
      <Fact label="Sheet">{sheet}</Fact>
      <Fact label="Header row">{header_row || 'None'}</Fact>
      <Fact label="Date order">{date_order && DATE_ORDER_LABELS[date_order]}</Fact>
      <Fact label="Decimal separator">
        {decimal_separator && DECIMAL_SEPARATOR_LABELS[decimal_separator]}
      </Fact>
    </Section>
  );
}
