import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { AnnualReceipts } from '@/features/receipts/annual-receipts';
import { useCanReadReceipts } from '@/features/receipts/use-can-read-receipts';
import { StatementPicker } from '@/features/statements/statement-picker';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Section } from '@/ui/section';

function hasBooks(fund: Fund): boolean {
  return fund.status === 'active' || fund.status === 'closed';
}

/** `children` are buttons that lead the row. Draws nothing for a fund that never opened. */
export function DocumentButtons({
  fund,
  children,
}: {
  fund: Fund;
  children?: ReactNode;
}): ReactNode {
  const canReadReceipts = useCanReadReceipts(fund.id);
  if (!hasBooks(fund)) return null;
  return (
    <ButtonRow>
      {children}
      <DialogButton label="Statement">{() => <StatementPicker fundId={fund.id} />}</DialogButton>
      {canReadReceipts && (
        <DialogButton label="Receipts" title="Yearly receipts">
          {() => <AnnualReceipts fund={fund} />}
        </DialogButton>
      )}
    </ButtonRow>
  );
}

export function DocumentsSection({ fund }: { fund: Fund }): ReactNode {
  if (!hasBooks(fund)) return null;
  return (
    <Section title="Documents">
      <DocumentButtons fund={fund} />
    </Section>
  );
}
