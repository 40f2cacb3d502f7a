import { describeError } from '@/api/describe-error';
import { ConnectionError } from '@/api/send-request';
import { dismissToast, showToast } from '@/ui/toast';

/** Reports a failed action that has no form. A connection failure gets a Retry button. */
export function showFailure(error: unknown, retry: () => unknown): void {
  const isRetryable = error instanceof ConnectionError && error.kind !== 'offline';
  function retryAction(): void {
    dismissToast();
    retry();
  }
  showToast({
    tone: 'danger',
    message: describeError(error),
    action: isRetryable ? { label: 'Retry', onPress: retryAction } : undefined,
  });
}
