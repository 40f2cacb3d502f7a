import { ANDROID_CHANNEL_ID } from '@philanthropy/core/notifications/endpoints';
import {
  Expo,
  type ExpoClientOptions,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
} from 'expo-server-sdk';

export interface Push {
  token: string;
  /** Shown on a locked screen, so it never holds a name or an amount. */
  text: string;
  notificationId: string;
}

/** A push that the service accepted. Whether the device got it is known later, from its receipt. */
export interface PushTicket {
  id: string;
  token: string;
}

export interface PushResult {
  tickets: PushTicket[];
  /** Tokens that no longer reach a device, and must not be used again. */
  unregisteredTokens: string[];
}

/** Both methods reject when a later attempt could succeed. */
export interface Pusher {
  sendPushes(pushes: readonly Push[]): Promise<PushResult>;
  /** Reads the receipts of `tickets`. */
  findUnregisteredTokens(tickets: readonly PushTicket[]): Promise<string[]>;
}

function toExpoMessage({ token, text, notificationId }: Push): ExpoPushMessage {
  return {
    to: token,
    body: text,
    data: { notification_id: notificationId },
    sound: 'default',
    channelId: ANDROID_CHANNEL_ID,
    // A copy sent by a retry replaces the first one on the device.
    collapseId: notificationId,
    tag: notificationId,
  };
}

/** Returns true for DeviceNotRegistered, and logs any other error, such as InvalidCredentials. */
function inspectDeliveryError({ details }: ExpoPushErrorReceipt): boolean {
  if (details?.error === 'DeviceNotRegistered') return true;
  console.error(`Push delivery failed: ${details?.error ?? 'unknown error'}`);
  return false;
}

export function createExpoPusher(options: Partial<ExpoClientOptions>): Pusher {
  const expo = new Expo(options);

  return {
    async sendPushes(pushes) {
      const result: PushResult = { tickets: [], unregisteredTokens: [] };
      for (const messages of expo.chunkPushNotifications(pushes.map(toExpoMessage))) {
        const tickets = await expo.sendPushNotificationsAsync(messages);
        for (const [index, ticket] of tickets.entries()) {
          const token = String(messages[index]?.to);
          if (ticket.status === 'ok') result.tickets.push({ id: ticket.id, token });
          else if (inspectDeliveryError(ticket)) result.unregisteredTokens.push(token);
        }
      }
      return result;
    },

    async findUnregisteredTokens(tickets) {
      const failedIds = new Set<string>();
      for (const ids of expo.chunkPushNotificationReceiptIds(tickets.map(({ id }) => id))) {
        const receipts = await expo.getPushNotificationReceiptsAsync(ids);
        for (const [id, receipt] of Object.entries(receipts)) {
          if (receipt.status === 'error' && inspectDeliveryError(receipt)) failedIds.add(id);
        }
      }
      return tickets.filter(({ id }) => failedIds.has(id)).map(({ token }) => token);
    },
  };
}
