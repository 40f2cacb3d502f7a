import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Option } from '@/ui/option';
import { Tabs } from '@/ui/tabs';
import { SearchField } from '@/views/search-field';

type QueueTab<Tab> = Option<Tab> & { count?: number };

interface QueueFilter<Tab> {
  tab: Tab;
  /** A search covers every tab, so `tab` does not apply while this is defined. */
  q: string | undefined;
  toolbar: ReactNode;
}

/**
 * The tabs of a queue, under a search box if there is a `searchLabel`. The current tab is the
 * route's `tab` parameter, so that the console can link to it, and defaults to the first.
 */
export function useQueueFilter<Tab extends string>(
  tabs: readonly [QueueTab<Tab>, ...QueueTab<Tab>[]],
  searchLabel?: string,
): QueueFilter<Tab> {
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = (tabs.find(({ value }) => value === params.tab) ?? tabs[0]).value;
  const [q, setSearchTerm] = useState<string>();

  const toolbar = (
    <>
      {searchLabel !== undefined && (
        <SearchField label={searchLabel} term={q} onChange={setSearchTerm} />
      )}
      {q === undefined && (
        <Tabs
          options={tabs}
          value={tab}
          onChange={(value) => router.setParams({ tab: value, id: undefined })}
        />
      )}
    </>
  );
  return { tab, q, toolbar };
}
