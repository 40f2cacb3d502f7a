import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Composer } from '@/features/community/composer';
import { renderScreen, stubNetwork } from '../support/render-screen';

const GROUP_ID = '00000000-0000-4000-8000-000000000010';
const POST_ROUTE = `POST /groups/${GROUP_ID}/posts`;

function renderComposerWithText(text, onSent = jest.fn()) {
  renderScreen(<Composer groupId={GROUP_ID} onSent={onSent} />);
  fireEvent.changeText(screen.getByLabelText('New thread'), text);
}

test('offline, Post is disabled and says why', () => {
  onlineManager.setOnline(false);

  renderComposerWithText('Who funds coaches?');

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

test('a retry sends the same text with the same Idempotency-Key', async () => {
  const responses = [new Response(null, { status: 503 }), { id: 'post' }];
  const requests = stubNetwork({ [POST_ROUTE]: () => responses.shift() });
  const onSent = jest.fn();
  renderComposerWithText('Who funds coaches?', onSent);

  fireEvent.press(screen.getByRole('button', { name: 'Post' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  await waitFor(() => expect(onSent).toHaveBeenCalled());

  expect(requests[0].headers).toHaveProperty('idempotency-key');
  expect(requests[1]).toEqual(requests[0]);
});
