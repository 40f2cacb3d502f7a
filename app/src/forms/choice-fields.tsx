import { useState, type ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { OptionRow, type Option } from '@/ui/option';
import { OptionDialog, SelectButton } from '@/ui/select';
import { SwitchRow } from '@/ui/switch-row';
import { toggleItem } from '@/ui/toggle-item';
import { FieldError, FieldFrame, useField, type FieldProps } from './field';

interface ChoiceFieldProps<Values, Value> extends FieldProps<Values> {
  options: readonly Option<Value>[];
}

/** A few options, all in view. */
export function RadioField<Values, Value>({
  options,
  ...props
}: ChoiceFieldProps<Values, Value>): ReactNode {
  const field = useField<Value>(props);
  return (
    <FieldFrame {...props} error={field.error}>
      <Column gap="none" role="radiogroup" aria-label={props.label}>
        {options.map(({ value, ...option }) => (
          <OptionRow
            key={String(value)}
            {...option}
            role="radio"
            isChecked={value === field.value}
            onPress={() => field.setValue(value)}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}

/** One of many options, from a picker. An optional field also offers "None". */
export function SelectField<Values, Value extends string | number>({
  options,
  ...props
}: ChoiceFieldProps<Values, Value>): ReactNode {
  const { value, setValue, error } = useField<Value>(props);
  const [isOpen, setIsOpen] = useState(false);
  const allOptions: readonly Option<Value | null>[] = props.isOptional
    ? [{ value: null, label: 'None' }, ...options]
    : options;
  const text = options.find((option) => option.value === value)?.label ?? value?.toString();
  return (
    <FieldFrame {...props} error={error}>
      <SelectButton
        label={props.label}
        text={text}
        onPress={() => setIsOpen(true)}
        isInvalid={error !== undefined}
      />
      {isOpen && (
        <OptionDialog
          title={props.label}
          options={allOptions}
          selectedValues={[value ?? null]}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function MultiSelectField<Values>({
  options,
  ...props
}: ChoiceFieldProps<Values, string>): ReactNode {
  const { value: values = [], setValue, error } = useField<string[]>(props);
  const [isOpen, setIsOpen] = useState(false);
  const labels = values.map(
    (value) => options.find((option) => option.value === value)?.label ?? value,
  );

  return (
    <FieldFrame {...props} error={error}>
      <SelectButton
        label={props.label}
        text={labels.join(', ')}
        onPress={() => setIsOpen(true)}
        isInvalid={error !== undefined}
      />
      {isOpen && (
        <OptionDialog
          isMultiple
          title={props.label}
          options={options}
          selectedValues={values}
          onSelect={(value) => setValue(toggleItem(values, value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function SwitchField<Values>(props: FieldProps<Values>): ReactNode {
  const { value = false, setValue, error } = useField<boolean>(props);
  return (
    <SwitchRow
      label={props.label}
      description={error ?? props.hint}
      value={value}
      onChange={setValue}
    />
  );
}

/** A statement that the user confirms. */
export function CheckboxField<Values>(props: FieldProps<Values>): ReactNode {
  const { value = false, setValue, error } = useField<boolean>(props);
  return (
    <Column gap="none">
      <OptionRow
        role="checkbox"
        label={props.label}
        description={props.hint}
        isChecked={value}
        onPress={() => setValue(!value)}
      />
      <FieldError message={error} />
    </Column>
  );
}
