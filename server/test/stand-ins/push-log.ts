import { randomUUID } from 'node:crypto';
import type { Push, Pusher } from '../../src/adapters/pusher';

/** Keeps pushes in memory instead of sending them. */
export interface PushLog extends Pusher {
  /** The tokens of devices from which the app has been removed. */
  unregisteredTokens: Set<string>;
  /** Every push that was attempted to `token`. */
  listPushes(token: string): Push[];
}

export function createPushLog(): PushLog {
  const attemptedPushes: Push[] = [];
  const unregisteredTokens = new Set<string>();
  const listUnregistered = (items: readonly { token: string }[]): string[] =>
    items.map(({ token }) => token).filter((token) => unregisteredTokens.has(token));

  return {
    unregisteredTokens,
    listPushes: (token) => attemptedPushes.filter((push) => push.token === token),
    sendPushes(pushes) {
      attemptedPushes.push(...pushes);
      const tickets = pushes
        .filter(({ token }) => !unregisteredTokens.has(token))
        .map(({ token }) => ({ id: randomUUID(), token }));
      return Promise.resolve({ tickets, unregisteredTokens: listUnregistered(pushes) });
    },
    findUnregisteredTokens: (tickets) => Promise.resolve(listUnregistered(tickets)),
  };
}
