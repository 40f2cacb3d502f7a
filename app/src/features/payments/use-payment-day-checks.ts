import type { Refusal } from '@philanthropy/core/api/refusal';
import type { Day } from '@philanthropy/core/calendar/day';
import { checkBankDay } from '@philanthropy/core/funds/rules';
import type { Payment } from '@philanthropy/core/payments/schemas';
import { formatLocalDay } from '@/platform/locale';
import { useToday } from '@/session/current-user';
import type { Confirmation } from '@/ui/use-confirmation';

interface PaymentDayChecks {
  checkInput: (input: { paid_on?: Day }) => Refusal | undefined;
  getConfirmation: (input: { paid_on?: Day }) => Confirmation | undefined;
}

/** Form options that refuse a future `paid_on`, and ask about one before a recommendation. */
export function usePaymentDayChecks(
  grants: readonly Pick<Payment, 'nonprofit_name' | 'submitted_on'>[],
): PaymentDayChecks {
  const today = useToday();
  return {
    checkInput: ({ paid_on = today }) => checkBankDay('paid_on', paid_on, today),
    getConfirmation({ paid_on = today }) {
      const laterGrant = grants.find((grant) => grant.submitted_on > paid_on);
      if (!laterGrant) return undefined;
      return {
        title: 'Paid before it was recommended?',
        message: `The grant to ${laterGrant.nonprofit_name} was recommended on ${formatLocalDay(laterGrant.submitted_on)}. The day paid can’t be changed afterwards.`,
        confirmLabel: 'Use this day',
      };
    },
  };
}
