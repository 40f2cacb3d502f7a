import { notifyManager, type Query } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeError } from '@/api/describe-error';
import { queryClient } from '@/api/query-client';
import { ConnectionError } from '@/api/send-request';
import { OFFLINE_MESSAGE, useIsOnline } from '@/platform/connectivity';
import { formatLocalTimestamp } from '@/platform/locale';
import { Notice } from '@/ui/notice';
import { space } from '@/ui/theme';

// The cache also emits while a screen renders, so the notification is deferred.
function subscribeToQueries(onChange: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
}

function listShownQueries(): Query[] {
  return queryClient.getQueryCache().findAll({
    type: 'active',
    predicate: (query) => query.state.data !== undefined && !query.isStatic(),
  });
}

function findRefreshError(): Error | null | undefined {
  return listShownQueries().find(({ state }) => state.error instanceof ConnectionError)?.state
    .error;
}

function getOldestFetchTime(): number {
  return Math.min(...listShownQueries().map(({ state }) => state.dataUpdatedAt));
}

/** Says how old the data on screen is, whenever it cannot be refreshed. */
export function ConnectionBanner(): ReactNode {
  const isOnline = useIsOnline();
  const refreshError = useSyncExternalStore(subscribeToQueries, findRefreshError);
  const oldestFetchTime = useSyncExternalStore(subscribeToQueries, getOldestFetchTime);
  if (isOnline && !refreshError) return null;

  const cause = isOnline ? describeError(refreshError) : OFFLINE_MESSAGE;
  const age = Number.isFinite(oldestFetchTime)
    ? ` Last updated ${formatLocalTimestamp(oldestFetchTime)}.`
    : '';
  const retryAction = { label: 'Retry', onPress: () => void queryClient.invalidateQueries() };
  return (
    <View style={{ padding: space.sm }}>
      <Notice tone="caution" message={cause + age} action={isOnline ? retryAction : undefined} />
    </View>
  );
}
