import { getEndpointKey, type Endpoint } from '@philanthropy/core/api/endpoint';
import { RefusalError } from '@philanthropy/core/api/refusal';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useId } from 'react';
import { createRandomKey } from '@/platform/random-key';
import { refetchAfterWrite } from './refetch-after-write';
import { sendRequest } from './send-request';

/** The key of each write that is not yet known to have been applied. Every retry reuses it. */
const pendingIdempotencyKeys = new Map<string, string>();

async function sendWithIdempotencyKey<Input, Output>(
  endpoint: Endpoint<Input, Output>,
  input: Input,
  writeId: string,
): Promise<Output> {
  const key = pendingIdempotencyKeys.get(writeId) ?? createRandomKey();
  pendingIdempotencyKeys.set(writeId, key);
  try {
    const output = await sendRequest(endpoint, input, key);
    pendingIdempotencyKeys.delete(writeId);
    return output;
  } catch (error) {
    // A mismatch proves that an earlier attempt was applied, so the next one is a new write.
    if (error instanceof RefusalError && error.refusal.error === 'idempotency_mismatch')
      pendingIdempotencyKeys.delete(writeId);
    throw error;
  }
}

/**
 * A write. Whatever its result, what is on screen is then refetched.
 * `writeId` lets a retry outlive the component.
 */
export function useApiMutation<Input, Output>(
  endpoint: Endpoint<Input, Output>,
  writeId?: string,
): UseMutationResult<Output, Error, Input> {
  const componentId = useId();
  return useMutation({
    mutationKey: [getEndpointKey(endpoint)],
    mutationFn: (input) =>
      endpoint.isIdempotent
        ? sendWithIdempotencyKey(endpoint, input, writeId ?? componentId)
        : sendRequest(endpoint, input),
    onSettled: () => void refetchAfterWrite(),
  });
}
