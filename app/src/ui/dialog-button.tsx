import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { Dialog } from './dialog';

interface DialogButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Defaults to `label`. */
  title?: string;
  /** Mounted only while the dialog is open. Usually a form that calls `close` on success. */
  children: (close: () => void) => ReactNode;
}

export function DialogButton({ title, children, ...buttonProps }: DialogButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={title ?? buttonProps.label} onClose={close}>
          {children(close)}
        </Dialog>
      )}
    </>
  );
}
