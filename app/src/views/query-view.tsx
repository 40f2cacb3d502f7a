import { RefusalError } from '@philanthropy/core/api/refusal';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { describeError } from '@/api/describe-error';
import { OFFLINE_MESSAGE, useIsOnline } from '@/platform/connectivity';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Skeleton } from '@/ui/skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Draws the data of `query`, or else its loading, offline or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  const { data, error } = query;

  // Cached data outlives a connection failure, but not the server's refusal to show it.
  if (data !== undefined && !(error instanceof RefusalError)) return children(data);
  if (!isOnline)
    return (
      <EmptyState
        icon={WifiOff}
        title={OFFLINE_MESSAGE}
        message="This will load when you’re connected again."
      />
    );
  if (!error) return <Skeleton />;
  return (
    <EmptyState icon={CircleAlert} title="This didn’t load" message={describeError(error)}>
      <Button label="Retry" onPress={query.refetch} />
    </EmptyState>
  );
}
