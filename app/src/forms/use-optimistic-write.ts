import { MutationObserver } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { queryClient } from '@/api/query-client';
import { refetchAfterWrite } from '@/api/refetch-after-write';
import { showFailure } from './show-failure';

const mutationCache = queryClient.getMutationCache();

/**
 * For a star, switch or answer that responds at the tap. It shows the latest requested value until
 * the server's is fetched again, and returns to `serverValue` on a failure. Controls with the same
 * `key` stay in step, and their requests are sent in order. It keeps no state in the component, so
 * a list can recycle the row.
 */
export function useOptimisticWrite<Value>(
  key: string,
  serverValue: Value,
  send: (value: Value) => Promise<unknown>,
): [Value, (value: Value) => void] {
  const pendingWrite = useSyncExternalStore(mutationCache.subscribe, () =>
    mutationCache.findAll({ mutationKey: [key], status: 'pending' }).at(-1),
  );

  function writeValue(value: Value): void {
    const observer = new MutationObserver(queryClient, {
      mutationKey: [key],
      scope: { id: key },
      mutationFn: send,
      onSuccess: refetchAfterWrite,
    });
    observer
      .mutate(value)
      .catch((error: Error) => showFailure(error, () => writeValue(value)))
      .finally(observer.reset);
  }

  return [pendingWrite ? (pendingWrite.state.variables as Value) : serverValue, writeValue];
}
