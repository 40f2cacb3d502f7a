import type { ReactNode } from 'react';
import type { ApiList } from '@/api/queries';
import { QueryView } from './query-view';

export function ListQueryView<Item>({
  list,
  children,
}: {
  list: ApiList<Item>;
  children: (items: Item[]) => ReactNode;
}): ReactNode {
  // Offline, the previous filter's rows would stay for good under the new filter.
  const data = list.isPlaceholderData && list.isPaused ? undefined : list.data;
  return (
    <QueryView query={{ data, error: list.error, refetch: list.refetch }}>{children}</QueryView>
  );
}
