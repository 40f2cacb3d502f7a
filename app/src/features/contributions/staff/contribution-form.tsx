import { getDayInTimeZone } from '@philanthropy/core/calendar/day';
import { contributionEndpoints } from '@philanthropy/core/contributions/endpoints';
import { checkContribution } from '@philanthropy/core/contributions/rules';
import { checkBankDay } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { DateField } from '@/forms/date-field';
import { Form } from '@/forms/form';
import { AmountField } from '@/forms/parsed-field';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { formatLocalDay } from '@/platform/locale';
import { useCurrentUser, useToday } from '@/session/current-user';
import { formatVisibleAmount } from '@/ui/amount';

export function ContributionForm({
  fund,
  onSuccess,
}: {
  fund: Fund;
  onSuccess: () => void;
}): ReactNode {
  const today = useToday();
  const openedOn = getDayInTimeZone(new Date(fund.created_at), useCurrentUser().time_zone);
  const form = useApiForm({
    endpoint: contributionEndpoints.recordContribution,
    defaultValues: { id: fund.id, received_on: today, donor_name: fund.owner_name },
    checkInput: (input) =>
      checkBankDay('received_on', input.received_on, today) ??
      checkContribution(fund, input.amount_minor),
    getConfirmation: ({ amount_minor, received_on }) => ({
      title: 'Record this contribution?',
      message: `${formatVisibleAmount(amount_minor, fund.currency)} to ${fund.name}, received on ${formatLocalDay(received_on)}.${received_on < openedOn ? ' That is before the fund was set up.' : ''}`,
      confirmLabel: 'Record',
    }),
    successMessage: 'Contribution recorded.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Continue">
      <AmountField form={form} name="amount_minor" label="Amount" currency={fund.currency} />
      <DateField
        form={form}
        name="received_on"
        label="Received on"
        maxDay={today}
        hint="The date on the bank statement."
      />
      <TextField form={form} name="donor_name" label="Donor" kind="name" />
      <TextField
        form={form}
        name="note"
        label="Note"
        isOptional
        hint="The fund’s owner and delegates can read this."
      />
    </Form>
  );
}
