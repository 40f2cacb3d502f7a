/** Fields whose text is parsed into another type. The text stays as typed. */
import { getCurrencyDecimals } from '@philanthropy/core/money/currencies';
import { formatPlainAmount } from '@philanthropy/core/money/format-amount';
import type { Minor } from '@philanthropy/core/money/minor';
import {
  parseAmount,
  parseDecimal,
  type AmountProblem,
} from '@philanthropy/core/money/parse-amount';
import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { DECIMAL_SEPARATOR } from '@/platform/locale';
import { areAmountsHiddenAtom, formatVisibleAmount, HIDDEN_AMOUNT } from '@/ui/amount';
import { TextInput, type TextInputProps } from '@/ui/text-input';
import { FieldFrame, submitShortForm, useField, type FieldProps } from './field';

interface ParsedFieldProps<Values, Value> extends FieldProps<Values> {
  parseText: (text: string) => { value: Value } | { problem: string };
  formatValue: (value: Value) => string;
  /** Says how the text was read. */
  describeValue?: (value: Value) => string;
  /** Shown in place of a prefilled value until the input is focused. */
  mask?: string;
  inputProps?: Partial<TextInputProps>;
}

function ParsedField<Values, Value>({
  parseText,
  formatValue,
  describeValue,
  mask,
  inputProps,
  ...props
}: ParsedFieldProps<Values, Value>): ReactNode {
  // Text that does not parse is stored in a shape that no schema accepts, so it is never sent.
  const { value, setValue, error, attachInput } = useField<Value | { unparsedText: string }>(props);
  const [text, setText] = useState(() => {
    if (value === undefined) return '';
    return value instanceof Object && 'unparsedText' in value
      ? value.unparsedText
      : formatValue(value);
  });

  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const isMasked = mask !== undefined && text !== '' && !hasBeenFocused;

  function storeText(newText: string): void {
    if (newText.trim() === '') return setValue(null);
    const result = parseText(newText);
    setValue('value' in result ? result.value : { unparsedText: newText });
  }

  function changeText(newText: string): void {
    setText(newText);
    storeText(newText);
  }

  const parsed = text.trim() === '' ? undefined : parseText(text);

  // The same text reads differently after a change of currency.
  const isOutdated =
    parsed && ('value' in parsed ? parsed.value !== value : !(value instanceof Object));
  useEffect(() => {
    if (isOutdated) storeText(text);
  });

  return (
    <FieldFrame
      {...props}
      error={error && parsed && 'problem' in parsed ? parsed.problem : error}
      aside={!isMasked && parsed && 'value' in parsed ? describeValue?.(parsed.value) : undefined}
    >
      <TextInput
        ref={attachInput}
        label={props.label}
        value={isMasked ? mask : text}
        onChangeText={changeText}
        onFocus={() => setHasBeenFocused(true)}
        onSubmitEditing={() => submitShortForm(props.form)}
        isInvalid={error !== undefined}
        autoComplete="off"
        {...inputProps}
      />
    </FieldFrame>
  );
}

function describeAmountProblem(problem: AmountProblem, currency: string): string {
  const decimals = getCurrencyDecimals(currency);
  const sentences: Record<AmountProblem, string> = {
    not_a_number: 'Enter an amount in figures.',
    negative: 'Enter an amount above zero.',
    too_many_decimals:
      decimals === 0 ? `${currency} has no decimals.` : `Use at most ${decimals} decimals.`,
    too_large: 'That amount is too large.',
  };
  return sentences[problem];
}

export function AmountField<Values>({
  currency,
  ...props
}: FieldProps<Values> & { currency: string }): ReactNode {
  const areAmountsHidden = useAtomValue(areAmountsHiddenAtom);

  function parseText(text: string): { value: Minor } | { problem: string } {
    const parsed = parseAmount(text, currency, DECIMAL_SEPARATOR);
    return parsed.problem
      ? { problem: describeAmountProblem(parsed.problem, currency) }
      : { value: parsed.amount };
  }
  return (
    <ParsedField
      {...props}
      parseText={parseText}
      formatValue={(amount) => formatPlainAmount(amount, currency).replace('.', DECIMAL_SEPARATOR)}
      describeValue={(amount) => `Read as ${formatVisibleAmount(amount, currency)}`}
      mask={areAmountsHidden ? HIDDEN_AMOUNT : undefined}
      inputProps={{ inputMode: 'decimal', placeholder: currency }}
    />
  );
}

export function NumberField<Values>({
  allowsDecimals,
  ...props
}: FieldProps<Values> & { allowsDecimals?: boolean }): ReactNode {
  function parseText(text: string): { value: number } | { problem: string } {
    const value = parseDecimal(text, DECIMAL_SEPARATOR);
    return value === undefined ? { problem: 'Enter a number.' } : { value };
  }
  return (
    <ParsedField
      {...props}
      parseText={parseText}
      formatValue={(value) => String(value).replace('.', DECIMAL_SEPARATOR)}
      inputProps={{ inputMode: allowsDecimals ? 'decimal' : 'numeric' }}
    />
  );
}

/** A list of short texts, typed with commas between them. */
export function TagsField<Values>(props: FieldProps<Values>): ReactNode {
  const { value = [], setValue, error, attachInput } = useField<string[]>(props);
  const [text, setText] = useState(value.join(', '));

  function changeText(newText: string): void {
    setText(newText);
    setValue(
      newText
        .split(',')
        .map((tag) => tag.trim())
        .filter(Boolean),
    );
  }

  return (
    <FieldFrame hint="Separate them with commas." {...props} error={error}>
      <TextInput
        ref={attachInput}
        label={props.label}
        value={text}
        onChangeText={changeText}
        isInvalid={error !== undefined}
        autoComplete="off"
      />
    </FieldFrame>
  );
}
