import { bookEndpoints } from '@philanthropy/core/books/endpoints';
import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { MAX_GRANTS_PER_RUN } from '@philanthropy/core/payments/schemas';
import { useState, type ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { CurrencyTabs } from '@/features/books/currency-tabs';
import { SelectAllButton } from '@/features/queues/select-all-button';
import { ActionButton } from '@/forms/action-button';
import { useAmountFormatter } from '@/ui/amount';
import { Button } from '@/ui/button';
import { Fact } from '@/ui/fact';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { useSelection } from '@/views/list-detail';
import { QueryView } from '@/views/query-view';
import { describePayments } from './describe-payments';
import { PaymentChecklist } from './payment-checklist';

function GrantSelection({ currency }: { currency: string }): ReactNode {
  const formatAmount = useAmountFormatter();
  const { replaceSelection } = useSelection();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const duePayments = useApiList(paymentEndpoints.listDuePayments, { currency });

  const payablePayments = (duePayments.data ?? []).filter((payment) => payment.blocker === null);
  const selectedPayments = payablePayments.filter((payment) => checkedIds.includes(payment.id));
  const selectedIds = selectedPayments.map((payment) => payment.id);
  const selectableIds = payablePayments.slice(0, MAX_GRANTS_PER_RUN).map((payment) => payment.id);

  return (
    <Section
      title="Approved grants"
      action={
        <SelectAllButton
          allIds={selectableIds}
          selectedIds={selectedIds}
          onChange={setCheckedIds}
        />
      }
    >
      <QueryView query={duePayments}>
        {(payments) => (
          <PaymentChecklist
            payments={payments}
            selectedIds={selectedIds}
            onChange={setCheckedIds}
          />
        )}
      </QueryView>
      {duePayments.hasNextPage && (
        <Button
          variant="plain"
          label="Show more"
          isBusy={duePayments.isFetchingNextPage}
          onPress={duePayments.fetchNextPage}
        />
      )}
      <Fact isTotal label="Selected">
        {describePayments(selectedPayments, currency, formatAmount)}
      </Fact>
      <ActionButton
        variant="filled"
        label="Create run"
        isDisabled={selectedIds.length === 0}
        endpoint={paymentEndpoints.createPaymentRun}
        input={{ grant_ids: selectedIds }}
        onSuccess={(run) => replaceSelection(run.id)}
      />
    </Section>
  );
}

export function NewRunPane(): ReactNode {
  const overviewQuery = useApiQuery(bookEndpoints.getOverview, {});
  return (
    <Screen
      title="New payment run"
      subtitle="A run checks each grant, then holds it until you mark it paid or release it."
    >
      <QueryView query={overviewQuery}>
        {({ currencies }) => (
          <CurrencyTabs
            currencies={currencies.filter((totals) => totals.approved_minor > totals.in_runs_minor)}
            empty={{
              title: 'Nothing to send',
              message: 'Grants appear here once they are approved.',
            }}
          >
            {({ currency }) => <GrantSelection currency={currency} />}
          </CurrencyTabs>
        )}
      </QueryView>
    </Screen>
  );
}
