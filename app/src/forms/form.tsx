import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { describeError } from '@/api/describe-error';
import type { ButtonProps } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import type { ApiForm } from './use-api-form';
import { WriteButton } from './write-button';

interface FormProps<Values> {
  form: ApiForm<Values>;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  /** Replaces the usual sentence for a connection failure. */
  failureMessage?: string;
  children: ReactNode;
}

/** The refusals that belong to no field on screen, and a failure with its Retry button. */
export function FormMessages<Values>({
  form,
  failureMessage,
}: Pick<FormProps<Values>, 'form' | 'failureMessage'>): ReactNode {
  const { errors } = useFormState({ control: form.control });
  const otherMessages = Object.entries(errors)
    .filter(([name]) => !form.mountedFieldNames.has(name))
    .map(([, error]) => error?.message as string);

  return (
    <>
      {otherMessages.length > 0 && <Notice tone="danger" message={otherMessages.join(' ')} />}
      {form.failure && (
        <Notice
          tone="danger"
          message={failureMessage ?? describeError(form.failure)}
          action={{ label: 'Retry', onPress: form.submit }}
        />
      )}
    </>
  );
}

export function Form<Values>({
  form,
  submitLabel,
  submitVariant = 'filled',
  failureMessage,
  children,
}: FormProps<Values>): ReactNode {
  return (
    <Column gap="xl">
      {children}
      <FormMessages form={form} failureMessage={failureMessage} />
      <WriteButton
        variant={submitVariant}
        label={submitLabel}
        isBusy={form.isSending}
        onPress={form.submit}
      />
      {form.confirmationDialog}
    </Column>
  );
}
