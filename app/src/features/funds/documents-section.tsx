import type { Fund } from '@philanthropy/core/funds/schemas';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { AnnualReceipts } from '@/features/receipts/annual-receipts';
import { useCanReadReceipts } from '@/features/receipts/use-can-read-receipts';
import { StatementPicker } from '@/features/statements/statement-picker';
import { DialogButton } from '@/ui/dialog-button';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';

export function DocumentsSection({ fund }: { fund: Fund }): ReactNode {
  const canReadReceipts = useCanReadReceipts(fund.id);
  if (fund.status === 'pending' || fund.status === 'declined') return null;
  return (
    <Section title="Documents">
      <Row wrap>
        <DialogButton icon={FileText} label="Statement">
          {() => <StatementPicker fundId={fund.id} />}
        </DialogButton>
        {canReadReceipts && (
          <DialogButton icon={ReceiptText} label="Yearly receipts">
            {() => <AnnualReceipts fund={fund} />}
          </DialogButton>
        )}
      </Row>
    </Section>
  );
}
