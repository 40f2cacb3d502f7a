import { QueryClient, queryOptions, useQuery } from '@tanstack/react-query';
import { createElement, type ComponentType, type ReactNode } from 'react';
import { QueryView } from '@/views/query-view';
import type * as DeferredScreens from './deferred-screens';

// Code has a client of its own, since the API's client is cleared at sign-out.
const codeClient = new QueryClient();
codeClient.mount();

const screensOptions = queryOptions({
  queryKey: ['deferred-screens'],
  queryFn: () => import('./deferred-screens'),
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
  retry: false,
  // Offline, the service worker serves the chunk.
  networkMode: 'always',
  refetchOnReconnect: true,
});

export function preloadScreens(): void {
  void codeClient.prefetchQuery(screensOptions);
}

/** Unlike with `React.lazy`, a failed download can be retried, and a preloaded screen never suspends. */
export function deferScreen(name: keyof typeof DeferredScreens): ComponentType {
  return function DeferredScreen(): ReactNode {
    const screensQuery = useQuery(screensOptions, codeClient);
    return <QueryView query={screensQuery}>{(screens) => createElement(screens[name])}</QueryView>;
  };
}
