/** @jest-environment ./test/support/skia-environment.js */
import { fireEvent, renderAsync, screen, waitFor, within } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { queryClient } from '@/api/query-client';
import { writeToken } from '@/platform/token-store';
import { startDemoServer } from '../support/demo-server';
import '../support/render-screen';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@shopify/react-native-skia', () => require('../support/skia-on-canvaskit'));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getLastNotificationResponse: () => null,
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-video', () => ({
  useVideoPlayer: () => ({ addListener: () => ({ remove() {} }), pause() {} }),
  VideoView: () => null,
}));
jest.mock('@legendapp/list/react-native', () => require('../support/plain-list'));

// The rest of Intl is deleted below, so that a screen that needs it fails as on a device.
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

const routeContext = getMockContext('src/app');
let server;

beforeAll(async () => {
  server = await startDemoServer('owner@example.com');
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
  }
  // Importing every screen, the staff's too, catches a browser global that is read at load.
  for (const routeFile of routeContext.keys()) routeContext(routeFile);
  require('@/shell/deferred-screens');
}, 240_000);

afterAll(() => server?.stop());

/** A device throws on a string outside Text, where a browser draws it. */
function listBareStrings(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listBareStrings);
  return node?.children && node.type !== 'Text' ? listBareStrings(node.children) : [];
}

async function expectScreenWithText(text) {
  await screen.findAllByText(text);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect(listBareStrings(screen.toJSON())).toEqual([]);
}

async function launchApp(initialUrl) {
  await writeToken(server.token);
  // Not renderRouter, which installs fake timers, while the server answers in real time.
  await renderAsync(<ExpoRoot context={routeContext} location={initialUrl} />);
}

test.each([
  ['/', 'By cause'],
  ['/fund?id=overview', 'Where the fund stands'],
  [`/reports?year=${new Date().getFullYear() - 1}`, 'By region'],
  ['/inbox', 'Mark all as read'],
  ['/funds', 'Combined CSV'],
  ['/fund-setup', 'Create fund'],
])('the app launches at %s', async (path, expectedText) => {
  await launchApp(path);

  await expectScreenWithText(expectedText);
});

test.each([
  ['/fund', 'Fund balance', 'Timeline'],
  ['/schedules', 'Current', 'How often'],
  ['/discover', 'For your mission', 'Grants from this fund'],
  ['/pools', 'Campaigns', 'Granted in all'],
  ['/learn', 'Guides', 'Published'],
  ['/learn?tab=workshop', 'Workshops', 'Add to calendar'],
  ['/community', 'Introductions', 'Post'],
  ['/events', 'Upcoming', 'Where'],
  ['/settings', 'Hide amounts', 'Save'],
])('%s opens its first row, and Back returns to the list', async (path, listText, detailText) => {
  await launchApp(path);
  await expectScreenWithText(listText);

  const [firstRow] = screen.getAllByTestId('list-row');
  fireEvent.press(within(firstRow).getAllByRole('button')[0]);
  await expectScreenWithText(detailText);

  fireEvent.press(screen.getByText('Back'));
  await expectScreenWithText(listText);
});

test('a favorite leads to the Recommend form', async () => {
  await launchApp('/favorites');

  fireEvent.press((await screen.findAllByLabelText(/^Recommend a grant to/))[0]);

  await expectScreenWithText('Submit recommendation');
});
