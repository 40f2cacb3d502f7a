import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NewImport } from '@/features/imports/new-import';
import { renderScreen } from '../support/render-screen';

const BYTES = new Uint8Array([78, 97, 109, 101]);
const mockCachedCopy = { size: 0, bytes: async () => BYTES, delete: jest.fn() };

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ canceled: false, assets: [{ uri: 'file:///cache/funds.csv' }] }),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => mockCachedCopy),
  Directory: jest.fn(),
  Paths: {},
}));
jest.mock('expo-router', () => ({
  router: { setParams: jest.fn() },
  useLocalSearchParams: () => ({}),
  usePathname: () => '/staff/imports',
}));

function chooseFundsFile(byteCount) {
  mockCachedCopy.size = byteCount;
  mockCachedCopy.delete.mockClear();
  global.fetch = jest.fn(async () => Response.json({ id: 'upload-id' }));
  renderScreen(<NewImport />);
  fireEvent.press(screen.getByText('Funds'));
  fireEvent.press(screen.getByRole('button', { name: 'Choose file' }));
}

test('the picked file is sent as the body, and its cached copy is deleted', async () => {
  chooseFundsFile(BYTES.length);

  await waitFor(() =>
    expect(require('expo-router').router.setParams).toHaveBeenCalledWith({ id: 'upload-id' }),
  );
  expect(fetch).toHaveBeenCalledWith(
    '/api/imports?kind=funds',
    expect.objectContaining({ body: BYTES }),
  );
  expect(mockCachedCopy.delete).toHaveBeenCalledTimes(1);
});

test('a file over the limit is refused without being sent', async () => {
  chooseFundsFile(50 * 1024 * 1024 + 1);

  expect(await screen.findByText(/larger than 50 MB/)).toBeVisible();
  expect(fetch).not.toHaveBeenCalled();
});
