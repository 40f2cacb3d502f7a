import type { Endpoint } from '@philanthropy/core/api/endpoint';
import type { ReactNode } from 'react';
import { useApiMutation } from '@/api/use-api-mutation';
import type { ButtonProps } from '@/ui/button';
import { showToast } from '@/ui/toast';
import { useConfirmation, type Confirmation } from '@/ui/use-confirmation';
import { showFailure } from './show-failure';
import { WriteButton } from './write-button';

interface ActionButtonProps<Input, Output> extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  endpoint: Endpoint<Input, Output>;
  input: NoInfer<Input>;
  /** For what cannot be undone. */
  confirmation?: Confirmation;
  successMessage?: string;
  onSuccess?: (output: Output) => void;
}

/** A write that needs no form. */
export function ActionButton<Input, Output>({
  endpoint,
  input,
  confirmation,
  successMessage,
  onSuccess,
  ...buttonProps
}: ActionButtonProps<Input, Output>): ReactNode {
  const mutation = useApiMutation(endpoint);
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  async function sendAction(): Promise<void> {
    try {
      const output = await mutation.mutateAsync(input);
      if (successMessage) showToast({ message: successMessage });
      onSuccess?.(output);
    } catch (error) {
      showFailure(error, sendAction);
    }
  }

  async function confirmAndSend(): Promise<void> {
    if (await requestConfirmation(confirmation)) await sendAction();
  }

  return (
    <>
      <WriteButton {...buttonProps} isBusy={mutation.isPending} onPress={confirmAndSend} />
      {confirmationDialog}
    </>
  );
}
