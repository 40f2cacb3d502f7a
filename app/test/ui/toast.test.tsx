import { act, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Dialog } from '@/ui/dialog';
import { dismissToast, showToast, ToastHost } from '@/ui/toast';

const FAILURE = { tone: 'danger', message: 'The download failed.' };

function ScreenWithDialog({ isOpen }) {
  return (
    <>
      <ToastHost />
      {isOpen && <Dialog title="Statement" />}
    </>
  );
}

beforeEach(dismissToast);

test('a toast is shown inside the open dialog, which covers the screen', () => {
  render(<ScreenWithDialog isOpen />);

  act(() => showToast(FAILURE));

  const dialog = within(screen.UNSAFE_getByType(Modal));
  expect(dialog.getByText(FAILURE.message)).toBe(screen.getByText(FAILURE.message));
});

test('a toast moves to the screen when its dialog closes', () => {
  render(<ScreenWithDialog isOpen />);
  act(() => showToast(FAILURE));

  screen.rerender(<ScreenWithDialog isOpen={false} />);

  expect(screen.getByText(FAILURE.message)).toBeOnTheScreen();
});
