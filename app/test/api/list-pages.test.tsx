import { nonprofitEndpoints } from '@philanthropy/core/nonprofits/endpoints';
import { hashKey, InfiniteQueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { reportVisibleRow } from '@/api/list-pages';
import { queryClient } from '@/api/query-client';
import { buildListOptions } from '@/api/query-options';
import '../support/render-screen';

const PAGE_SIZE = 10;
const LOADED_PAGE_COUNT = 20;

const options = buildListOptions(nonprofitEndpoints.searchNonprofits, {});
const queryHash = hashKey(options.queryKey);

function listIntegers(start, count) {
  return Array.from({ length: count }, (_, index) => start + index);
}

/** Loads 20 pages of an endless list. A row's `id` is its index, and so is a page's cursor. */
async function loadList() {
  const server = { revision: 1, requestedCursors: [] };
  global.fetch = async (url) => {
    const cursor = Number(url.split('cursor=')[1] ?? 0);
    server.requestedCursors.push(cursor);
    const items = listIntegers(cursor, PAGE_SIZE).map((id) => ({ id, revision: server.revision }));
    return Response.json({ items, next_cursor: String(cursor + PAGE_SIZE) });
  };
  const observer = new InfiniteQueryObserver(queryClient, { ...options, refetchOnMount: false });
  await queryClient.fetchInfiniteQuery({ ...options, pages: LOADED_PAGE_COUNT });
  observer.subscribe(() => undefined);

  async function applyWrite() {
    server.revision++;
    server.requestedCursors = [];
    await queryClient.invalidateQueries();
  }
  const getRows = () => observer.getCurrentResult().data.pages.flatMap((page) => page.items);
  return { server, observer, applyWrite, getRows };
}

test('a write refetches only the five pages around the viewport', async () => {
  const { server, applyWrite } = await loadList();
  reportVisibleRow(queryHash, 105);

  await applyWrite();

  expect(server.requestedCursors).toEqual([80, 90, 100, 110, 120]);
});

test('after that refetch, the list continues with no missing or repeated row', async () => {
  const { observer, applyWrite, getRows } = await loadList();
  reportVisibleRow(queryHash, 105);
  await applyWrite();

  await observer.fetchNextPage();

  expect(getRows().map((row) => row.id)).toEqual(listIntegers(0, 140));
});

test('a skipped page is refetched before it scrolls into view', async () => {
  const { applyWrite, getRows } = await loadList();
  reportVisibleRow(queryHash, 105);
  await applyWrite();

  reportVisibleRow(queryHash, 89);

  await waitFor(() => expect(getRows()[79].revision).toBe(2));
});

test('a list that reports no viewport refetches every page', async () => {
  const { server, applyWrite } = await loadList();

  await applyWrite();

  expect(server.requestedCursors).toHaveLength(LOADED_PAGE_COUNT);
});
