import type { Endpoint } from '@philanthropy/core/api/endpoint';
import { MAX_REASON_LENGTH } from '@philanthropy/core/api/transition';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/platform/connectivity';
import { DialogButton } from '@/ui/dialog-button';
import { Text } from '@/ui/text';
import { Form } from './form';
import { TextField } from './text-field';
import { useApiForm } from './use-api-form';

interface ReasonButtonProps<Input> {
  label: string;
  /** The title of the dialog, and the label of its button. */
  title: string;
  /** What will happen, and who will read the reason. */
  message: string;
  endpoint: Endpoint<Input>;
  /** The input without the reason. */
  input: NoInfer<Partial<Input>>;
  reasonField: NoInfer<keyof Input & string>;
  isOptional?: boolean;
  successMessage: string;
}

function ReasonForm<Input>({
  title,
  message,
  endpoint,
  input,
  reasonField,
  isOptional,
  successMessage,
  onSuccess,
}: ReasonButtonProps<Input> & { onSuccess: () => void }): ReactNode {
  const form = useApiForm({ endpoint, defaultValues: input, successMessage, onSuccess });
  return (
    <Form form={form} submitLabel={title}>
      <Text>{message}</Text>
      <TextField
        form={form}
        name={reasonField}
        label="Reason"
        kind="paragraph"
        maxLength={MAX_REASON_LENGTH}
        isOptional={isOptional}
      />
    </Form>
  );
}

/** A write that asks for a reason first, such as declining. */
export function ReasonButton<Input>(props: ReasonButtonProps<Input>): ReactNode {
  const isOnline = useIsOnline();
  return (
    <DialogButton isDisabled={!isOnline} variant="danger" label={props.label} title={props.title}>
      {(close) => <ReasonForm {...props} onSuccess={close} />}
    </DialogButton>
  );
}
