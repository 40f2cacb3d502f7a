import { countCharacters } from '@philanthropy/core/text/count-characters';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from '@/ui/text-input';
import { FieldFrame, submitShortForm, useField, type FieldProps } from './field';

const INPUT_PROPS_BY_KIND = {
  line: { autoComplete: 'off' },
  // iOS scrolls a multiline input clear of the keyboard only if it grows instead of scrolling.
  paragraph: { multiline: true, scrollEnabled: false },
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, Partial<TextInputProps>>;

interface TextFieldProps<Values> extends FieldProps<Values> {
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  /** Shows a count. Longer text is refused at the field, never cut. */
  maxLength?: number;
  /** For a nullable input, which an emptied field should clear. */
  isNullable?: boolean;
  inputProps?: Partial<TextInputProps>;
}

export function TextField<Values>({
  kind = 'line',
  maxLength,
  isNullable,
  inputProps,
  ...props
}: TextFieldProps<Values>): ReactNode {
  const { value = '', setValue, error, attachInput } = useField<string>(props);
  const count = maxLength && value ? `${countCharacters(value.trim())} / ${maxLength}` : undefined;

  function changeText(text: string): void {
    if (isNullable && text === '') setValue(null);
    else setValue(kind === 'code' ? text.replace(/\s/g, '') : text);
  }

  return (
    <FieldFrame {...props} error={error} aside={count}>
      <TextInput
        ref={attachInput}
        label={props.label}
        value={value}
        onChangeText={changeText}
        isInvalid={error !== undefined}
        onSubmitEditing={kind === 'paragraph' ? undefined : () => submitShortForm(props.form)}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
}
