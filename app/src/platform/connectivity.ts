import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Network from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const OFFLINE_MESSAGE = "You're offline.";

function applyNetworkState({ isConnected }: Network.NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

/** React Query assumes that it starts online, and knows nothing of a native app's focus. */
export async function watchConnectivity(): Promise<void> {
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  Network.addNetworkStateListener(applyNetworkState);
  applyNetworkState(await Network.getNetworkStateAsync());
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
