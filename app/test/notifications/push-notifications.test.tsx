import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { PushPermissionNotice } from '@/features/notifications/push-permission-notice';
import { usePushNotifications } from '@/features/notifications/use-push-notifications';
import { signOut, startSession } from '@/session/session';
import { USER } from '../support/records';
import { renderScreen, stubNetwork } from '../support/render-screen';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { eas: { projectId: 'project-id' } } },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: async ({ projectId }) => ({ data: `ExponentPushToken[${projectId}]` }),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setAutoServerRegistrationEnabledAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const GRANTED = { granted: true, canAskAgain: true };
const UNDECIDED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const TAP_RESPONSE = {
  notification: { request: { content: { data: { notification_id: 'abc' } } } },
};

function Device() {
  usePushNotifications();
  return <PushPermissionNotice />;
}

async function launchApp(permission) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  const requests = stubNetwork({ 'PUT /push-token': {} });
  await startSession({ token: 'signed-token', user: USER });
  renderScreen(<Device />);
  await screen.findAllByText(/push/i);
  return requests;
}

beforeEach(() => jest.clearAllMocks());

test('the system prompt does not appear until the member asks for push', async () => {
  await launchApp(UNDECIDED);

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('allowing push registers the token of the device', async () => {
  const requests = await launchApp(UNDECIDED);
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  });

  fireEvent.press(screen.getByRole('button', { name: 'Allow push' }));

  await waitFor(() =>
    expect(requests).toMatchObject([
      { route: 'PUT /push-token', body: { token: 'ExponentPushToken[project-id]' } },
    ]),
  );
});

test('a blocked permission leads to the settings of the device', async () => {
  await launchApp(BLOCKED);

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('tapping a push opens its notification', async () => {
  await launchApp(GRANTED);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse(TAP_RESPONSE);

  expect(router.push.mock.calls).toEqual([['/notification?id=abc']]);
});

test('the push that launched the app opens its notification', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  await launchApp(GRANTED);

  expect(router.push.mock.calls).toEqual([['/notification?id=abc']]);
});

test('a sign-out that cannot reach the server still unregisters the device', async () => {
  await launchApp(GRANTED);

  await act(signOut);

  await waitFor(() => expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled());
});
