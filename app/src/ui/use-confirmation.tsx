import { useState, type ReactNode } from 'react';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog } from './dialog';
import { Text } from './text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

interface ConfirmationControl {
  /** Resolves to the user's answer, or at once to true where there is nothing to ask. */
  requestConfirmation: (confirmation: Confirmation | undefined) => Promise<boolean>;
  /** The caller renders this. On iOS, a modal opens over another only from inside it. */
  confirmationDialog: ReactNode;
}

export function useConfirmation(): ConfirmationControl {
  const [request, setRequest] = useState<
    Confirmation & { resolve: (isConfirmed: boolean) => void }
  >();

  function answerRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return {
    requestConfirmation: (confirmation) =>
      new Promise((resolve) =>
        confirmation ? setRequest({ ...confirmation, resolve }) : resolve(true),
      ),
    confirmationDialog: request && (
      <Dialog title={request.title} onClose={() => answerRequest(false)}>
        <Text>{request.message}</Text>
        <ButtonRow justify="flex-end">
          <Button label="Go back" onPress={() => answerRequest(false)} />
          <Button
            variant="filled"
            label={request.confirmLabel}
            onPress={() => answerRequest(true)}
          />
        </ButtonRow>
      </Dialog>
    ),
  };
}
