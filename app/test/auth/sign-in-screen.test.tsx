import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { SignInScreen } from '@/features/auth/sign-in-screen';
import { USER } from '../support/records';
import { renderScreen, stubNetwork } from '../support/render-screen';

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

test('signing in puts the token in the secure store', async () => {
  stubNetwork({
    'POST /auth/code': {},
    'POST /auth/verify': { token: 'signed-token', user: USER },
  });
  renderScreen(<SignInScreen />);

  submitEmail(USER.email);
  fireEvent.changeText(await screen.findByLabelText('Code'), '1234 5678');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await waitFor(async () =>
    expect(await SecureStore.getItemAsync('session-token')).toBe('signed-token'),
  );
});

test('an invalid address gets a message at its field, and nothing is sent', async () => {
  const requests = stubNetwork({});
  renderScreen(<SignInScreen />);

  submitEmail('not-an-address');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  expect(requests).toEqual([]);
});
