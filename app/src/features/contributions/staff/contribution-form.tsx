import { getDayInTimeZone } from '@philanthropy/core/calendar/day';
import {
  contributionEndpoints,
  type Contribution,
} from '@philanthropy/core/contributions/endpoints';
import { checkContribution } from '@philanthropy/core/contributions/rules';
import { checkBankDay } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { toMinor } from '@philanthropy/core/money/minor';
import type { ReactNode } from 'react';
import { BankDayField } from '@/forms/bank-day-field';
import { Form } from '@/forms/form';
import { AmountField } from '@/forms/parsed-field';
import { ReasonField } from '@/forms/reason-field';
import { TextField } from '@/forms/text-field';
import { useApiForm, type ApiForm } from '@/forms/use-api-form';
import { formatLocalDay } from '@/platform/locale';
import { useCurrentUser, useToday } from '@/session/current-user';
import { formatVisibleAmount } from '@/ui/amount';
import { describeEffect } from './describe-effect';

type ContributionValues = Pick<Contribution, 'amount_minor' | 'received_on'> &
  Partial<Pick<Contribution, 'donor_name' | 'note'>>;

interface ContributionFormProps {
  fund: Fund;
  onSuccess: () => void;
}

function describeEntry(entry: ContributionValues, fund: Fund, timeZone: string): string {
  const amountText = formatVisibleAmount(entry.amount_minor, fund.currency);
  const sentence = `${amountText} to ${fund.name}, received on ${formatLocalDay(entry.received_on)}.`;
  const isEarly = entry.received_on < getDayInTimeZone(new Date(fund.created_at), timeZone);
  return isEarly ? `${sentence} That is before the fund was set up.` : sentence;
}

function ContributionFields<Values extends ContributionValues>({
  form,
  currency,
}: {
  form: ApiForm<Values>;
  currency: string;
}): ReactNode {
  return (
    <>
      <AmountField form={form} name="amount_minor" label="Amount" currency={currency} />
      <BankDayField form={form} name="received_on" label="Received on" />
      <TextField
        form={form}
        name="donor_name"
        label="Donor"
        kind="name"
        hint="The name on the receipt."
      />
      <TextField
        form={form}
        name="note"
        label="Note"
        isOptional
        hint="The fund’s owner and delegates can read this."
      />
    </>
  );
}

export function ContributionForm({ fund, onSuccess }: ContributionFormProps): ReactNode {
  const today = useToday();
  const { time_zone } = useCurrentUser();
  const form = useApiForm({
    endpoint: contributionEndpoints.recordContribution,
    defaultValues: { id: fund.id, received_on: today, donor_name: fund.owner_name },
    checkInput: (input) =>
      checkBankDay('received_on', input.received_on, today) ??
      checkContribution(fund, input.amount_minor),
    getConfirmation: (input) => ({
      title: 'Record this contribution?',
      message: describeEntry(input, fund, time_zone),
      confirmLabel: 'Record',
    }),
    successMessage: 'Contribution recorded.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Continue">
      <ContributionFields form={form} currency={fund.currency} />
    </Form>
  );
}

export function CorrectionForm({
  fund,
  original,
  onSuccess,
}: ContributionFormProps & { original: Contribution }): ReactNode {
  const { id, amount_minor, received_on, donor_name, note } = original;
  const today = useToday();
  const { time_zone } = useCurrentUser();
  const form = useApiForm({
    endpoint: contributionEndpoints.correctContribution,
    defaultValues: { id, amount_minor, received_on, donor_name, note },
    checkInput: (input) => checkBankDay('received_on', input.received_on, today),
    getConfirmation: (input) => ({
      title: 'Replace this contribution?',
      message: [
        `It will read ${describeEntry(input, fund, time_zone)}`,
        describeEffect(fund, toMinor(input.amount_minor - amount_minor)),
      ].join(' '),
      confirmLabel: 'Replace',
    }),
    successMessage: 'Contribution corrected.',
    onSuccess,
  });
  return (
    <Form form={form} submitLabel="Continue">
      <ContributionFields form={form} currency={fund.currency} />
      <ReasonField form={form} hint="The member sees both entries, with your reason." />
    </Form>
  );
}
