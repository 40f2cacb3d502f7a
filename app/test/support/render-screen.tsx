import { onlineManager, QueryClientProvider, timeoutManager } from '@tanstack/react-query';
import { cleanup, render } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { CurrentUserContext } from '@/session/current-user';
import { endSession } from '@/session/session';
import { USER } from './records';

// The cache's long expiry timers must not keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

afterEach(async () => {
  cleanup();
  onlineManager.setOnline(true);
  await endSession();
});

/**
 * Replaces the network. `responses` maps "GET /funds" to a JSON body, a Response or a function
 * that returns either. Returns the requests that were sent.
 */
export function stubNetwork(responses) {
  const requests = [];
  global.fetch = async (url, { method, headers, body }) => {
    const route = `${method} ${url.replace('/api', '').split('?')[0]}`;
    requests.push({ route, headers, body: body && JSON.parse(body) });
    if (!(route in responses)) throw new TypeError(`No stubbed response for ${route}`);
    const response = typeof responses[route] === 'function' ? responses[route]() : responses[route];
    return response instanceof Response ? response : Response.json(response);
  };
  return requests;
}

export function renderScreen(element, user = USER) {
  return render(
    <QueryClientProvider client={queryClient}>
      <CurrentUserContext value={user}>{element}</CurrentUserContext>
    </QueryClientProvider>,
  );
}
