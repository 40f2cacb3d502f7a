/** The real SDK, over an in-process HTTP mock that answers in the shapes of the SDK's types. */
import type { ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { MockAgent } from 'undici';
import { expect, test, vi } from 'vitest';
import { createExpoPusher } from '../../src/adapters/pusher';

const NOT_REGISTERED = {
  status: 'error',
  message: '',
  details: { error: 'DeviceNotRegistered' },
} as const;

function createMockedPusher() {
  const httpAgent = new MockAgent();
  httpAgent.disableNetConnect();
  const interceptRequest = (action: 'send' | 'getReceipts') =>
    httpAgent
      .get('https://exp.host')
      .intercept({ method: 'POST', path: `/--/api/v2/push/${action}` });
  return { pusher: createExpoPusher({ httpAgent }), interceptRequest };
}

function buildPushes(pushCount: number) {
  return Array.from({ length: pushCount }, (_, index) => ({
    token: `ExponentPushToken[${index}]`,
    text: 'A grant was paid',
    notificationId: `notification-${index}`,
  }));
}

function buildAcceptedTickets(ticketCount: number): ExpoPushTicket[] {
  return Array.from({ length: ticketCount }, (_, index) => ({
    status: 'ok',
    id: `ticket-${index}`,
  }));
}

test('pushes go out in chunks of 100, and each ticket is matched to its own token', async () => {
  const { pusher, interceptRequest } = createMockedPusher();
  // The SDK rejects an answer whose ticket count differs from the message count of its request.
  interceptRequest('send').reply(200, { data: buildAcceptedTickets(100) });
  interceptRequest('send').reply(200, { data: [NOT_REGISTERED, { status: 'ok', id: 'last' }] });

  const { tickets, unregisteredTokens } = await pusher.sendPushes(buildPushes(102));

  expect(unregisteredTokens).toEqual(['ExponentPushToken[100]']);
  expect(tickets.at(-1)).toEqual({ id: 'last', token: 'ExponentPushToken[101]' });
});

test('receipts are read in chunks of 300, and name the unregistered tokens', async () => {
  const { pusher, interceptRequest } = createMockedPusher();
  const firstReceipts: Record<string, ExpoPushReceipt> = { 0: { status: 'ok' }, 7: NOT_REGISTERED };
  interceptRequest('getReceipts').reply(200, { data: firstReceipts });
  interceptRequest('getReceipts').reply(200, { data: { 300: NOT_REGISTERED } });
  const tickets = buildPushes(301).map(({ token }, index) => ({ id: String(index), token }));

  expect(await pusher.findUnregisteredTokens(tickets)).toEqual([
    'ExponentPushToken[7]',
    'ExponentPushToken[300]',
  ]);
});

test('another delivery error is logged by its code, and keeps the token', async () => {
  const { pusher, interceptRequest } = createMockedPusher();
  const logError = vi.spyOn(console, 'error').mockImplementation(() => {});
  interceptRequest('send').reply(200, {
    data: [
      {
        status: 'error',
        message: 'ExponentPushToken[0]',
        details: { error: 'InvalidCredentials' },
      },
    ],
  });

  expect(await pusher.sendPushes(buildPushes(1))).toEqual({ tickets: [], unregisteredTokens: [] });
  expect(logError.mock.calls).toEqual([['Push delivery failed: InvalidCredentials']]);
});

test('an outage rejects, so that the job is retried', async () => {
  const { pusher, interceptRequest } = createMockedPusher();
  interceptRequest('send').reply(503, {
    errors: [{ code: 'UNAVAILABLE', message: 'Try again later' }],
  });

  await expect(pusher.sendPushes(buildPushes(1))).rejects.toMatchObject({
    code: 'UNAVAILABLE',
    statusCode: 503,
  });
});
