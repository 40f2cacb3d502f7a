import { useEffect, type ReactNode } from 'react';
import { useController, type RefCallBack } from 'react-hook-form';
import { Platform } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { ApiForm } from './use-api-form';

export interface FieldProps<Values> {
  form: ApiForm<Values>;
  name: NoInfer<keyof Values & string>;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldState<Value> {
  value: Value | undefined;
  /** Null clears the field. */
  setValue: (value: Value | null) => void;
  error: string | undefined;
  /** Lets the form focus its first invalid input. */
  attachInput: RefCallBack;
}

export function useField<Value>({
  form,
  name,
}: {
  form: Pick<ApiForm<unknown>, 'control' | 'mountedFieldNames'>;
  name: string;
}): FieldState<Value> {
  const { control, mountedFieldNames } = form;
  const { field, fieldState } = useController({ control, name });

  useEffect(() => {
    mountedFieldNames.add(name);
    return () => void mountedFieldNames.delete(name);
  }, [mountedFieldNames, name]);

  return {
    value: (field.value as Value | null) ?? undefined,
    setValue: field.onChange,
    error: fieldState.error?.message,
    attachInput: field.ref,
  };
}

// On a phone, the return key is also how a user closes the keyboard to reach the next field.
const MAX_SHORT_FORM_FIELD_COUNT = Platform.OS === 'web' ? 2 : 1;

/** The handler of Enter in a one-line input. A longer form is submitted only by its button. */
export function submitShortForm(
  form: Pick<ApiForm<unknown>, 'mountedFieldNames' | 'submit'>,
): void {
  if (form.mountedFieldNames.size <= MAX_SHORT_FORM_FIELD_COUNT) form.submit();
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (message === undefined) return null;
  return (
    <Text variant="small" tone="danger" role="alert">
      {message}
    </Text>
  );
}

interface FieldFrameProps extends Pick<FieldProps<unknown>, 'label' | 'hint' | 'isOptional'> {
  error?: string;
  /** Short text at the right of the label, such as a character count. */
  aside?: string;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hint,
  isOptional,
  error,
  aside,
  children,
}: FieldFrameProps): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        <Text variant="small" tone="muted" isNumeric>
          {aside ?? (isOptional ? 'Optional' : '')}
        </Text>
      </Row>
      {children}
      <FieldError message={error} />
      {hint !== undefined && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
