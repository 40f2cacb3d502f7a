import {
  getNotificationPath,
  notificationEndpoints,
} from '@philanthropy/core/notifications/endpoints';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { getDefaultStore } from 'jotai';
import { useEffect } from 'react';
import { queryClient } from '@/api/query-client';
import { sendRequest } from '@/api/send-request';
import { useIsOnline } from '@/platform/connectivity';
import { pushService } from '@/platform/push-service';
import type { PushListeners, PushPermission } from '@/platform/push-types';
import { sessionStateAtom } from '@/session/session';

const PUSH_LISTENERS: PushListeners = {
  onReceive: () => void queryClient.invalidateQueries(),
  onOpen: (notificationId) => router.push(getNotificationPath(notificationId)),
};

/** Read again whenever the app regains focus, as on return from the system's settings. */
export function usePushPermission(): UseQueryResult<PushPermission> {
  return useQuery({
    queryKey: ['push-permission'],
    queryFn: pushService.getPermission,
    networkMode: 'always',
  });
}

async function registerDevice(): Promise<void> {
  const token = await pushService.getToken();
  if (token) await sendRequest(notificationEndpoints.registerPushToken, { token });
}

// A sign-out made offline never reaches the server, so the device itself has to stop the pushes.
function stopPushesAtSignOut(): () => void {
  const store = getDefaultStore();
  return store.sub(sessionStateAtom, () => {
    if (store.get(sessionStateAtom) === 'signed_out') pushService.stopPushes().catch(console.warn);
  });
}

/** Ties the device to the session, and opens what a tapped push is about. */
export function usePushNotifications(): void {
  const isGranted = usePushPermission().data === 'granted';
  const isOnline = useIsOnline();

  useEffect(() => pushService.watchPushes(PUSH_LISTENERS), []);
  useEffect(() => (isGranted ? stopPushesAtSignOut() : undefined), [isGranted]);
  useEffect(() => {
    // A failed registration is repeated at the next launch or reconnection.
    if (isGranted && isOnline) registerDevice().catch(console.warn);
  }, [isGranted, isOnline]);
}
