import { formatAmount } from '@philanthropy/core/money/format-amount';
import type { Minor } from '@philanthropy/core/money/minor';
import { maskAmounts } from '@philanthropy/core/notifications/mask-amounts';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { DEVICE_LOCALE } from '@/platform/locale';
import { createStoredAtom } from '@/platform/stored-atoms';
import { Text, type TextProps } from './text';

export const areAmountsHiddenAtom = createStoredAtom('are-amounts-hidden', false);

export const HIDDEN_AMOUNT = '••••••';

export type AmountFormatter = (amount: Minor, currency: string) => string;

export const formatVisibleAmount: AmountFormatter = (amount, currency) =>
  formatAmount(amount, currency, DEVICE_LOCALE);
const formatHiddenAmount: AmountFormatter = () => HIDDEN_AMOUNT;

const amountFormatterAtom = atom((get) =>
  get(areAmountsHiddenAtom) ? formatHiddenAmount : formatVisibleAmount,
);

/** Every amount on screen goes through this, so that one switch hides them all. */
export function useAmountFormatter(): AmountFormatter {
  return useAtomValue(amountFormatterAtom);
}

/** For free text that can mention an amount, such as a note or the reason for a correction. */
export function useAmountMask(): (text: string) => string {
  const areAmountsHidden = useAtomValue(areAmountsHiddenAtom);
  return (text) => (areAmountsHidden ? maskAmounts(text, HIDDEN_AMOUNT) : text);
}

/** For code outside a component. */
export function getAmountFormatter(): AmountFormatter {
  return getDefaultStore().get(amountFormatterAtom);
}

export function Amount({
  minor,
  currency,
  ...props
}: TextProps & { minor: Minor; currency: string }): ReactNode {
  const format = useAmountFormatter();
  return (
    <Text isNumeric {...props}>
      {format(minor, currency)}
    </Text>
  );
}
