import { causeEndpoints } from '@philanthropy/core/causes/endpoints';
import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { queryClient } from '@/api/query-client';
import { buildListOptions, buildQueryOptions } from '@/api/query-options';
import { openPrivateStorage } from '@/platform/private-storage';
import { persistQueries } from '@/session/stored-queries';
import { stubNetwork } from '../support/render-screen';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function countSaves(action) {
  const storage = openPrivateStorage();
  const stopSaving = await persistQueries(storage);
  await jest.advanceTimersByTimeAsync(1000);
  const setItem = jest.spyOn(storage, 'setItem');
  await action();
  await jest.advanceTimersByTimeAsync(1000);
  stopSaving();
  return setItem.mock.calls.length;
}

test('a search does not save the cache', async () => {
  stubNetwork({ 'GET /nonprofits': { items: [], next_cursor: null } });
  const options = buildListOptions(nonprofitEndpoints.searchNonprofits, { q: 'river' });

  expect(await countSaves(() => queryClient.fetchInfiniteQuery(options))).toBe(0);
});

test('a response that is kept offline saves the cache once', async () => {
  stubNetwork({ 'GET /causes': { causes: [] } });
  const options = buildQueryOptions(causeEndpoints.getCauses, {});

  expect(await countSaves(() => queryClient.fetchQuery(options))).toBe(1);
});
