import { QueryClient } from '@tanstack/react-query';
import { ConnectionError } from './send-request';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failureCount, error) =>
        failureCount === 0 && error instanceof ConnectionError && error.kind === 'unreachable',
    },
    // The default would queue a write made offline and send it later.
    mutations: { networkMode: 'always' },
  },
});
