import { useMutation, useMutationState } from '@tanstack/react-query';
import { queryClient } from '@/api/query-client';
import { showFailure } from './show-failure';

/**
 * For a star, switch or answer that responds at the tap. It shows the latest requested value until
 * the server's is fetched again, and returns to `serverValue` on a failure. Controls with the same
 * `key` stay in step, and their requests are sent in order.
 */
export function useOptimisticWrite<Value>(
  key: string,
  serverValue: Value,
  send: (value: Value) => Promise<unknown>,
): [Value, (value: Value) => void] {
  const mutationKey = ['optimistic', key];
  const mutation = useMutation({
    mutationKey,
    scope: { id: key },
    mutationFn: send,
    onSuccess: () => queryClient.invalidateQueries(),
    onError: (error, value): void => showFailure(error, () => mutation.mutate(value)),
  });
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => ({ value: state.variables as Value }),
  });
  const latest = pendingValues.at(-1);
  return [latest ? latest.value : serverValue, mutation.mutate];
}
