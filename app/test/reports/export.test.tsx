/** @jest-environment ./test/support/skia-environment.js */
import { LIGHT_PALETTE } from '@philanthropy/core/theme/palette';
import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Image } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { captureRef } from 'react-native-view-shot';
import { ExportButton } from '@/features/reports/export/export-button';
import { renderScreen, stubNetwork } from '../support/render-screen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@shopify/react-native-skia', () => require('../support/skia-on-canvaskit'));

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

const REPORT = {
  fund_name: 'Open Field Fund',
  currency: 'USD',
  year: 2026,
  as_of: '2027-01-08',
  total_minor: 2000_00,
  returned_minor: 0,
  grant_count: 2,
  anonymous_grant_count: 1,
  nonprofit_count: 2,
  by_cause: [
    { cause: 'education', total_minor: 1500_00 },
    { cause: 'arts', total_minor: 500_00 },
  ],
  by_interval: [1500_00, 0, 500_00, 0],
  by_region: [{ region: 'West Africa', total_minor: 2000_00 }],
  top_recipients: ['Hidden Harbour', 'Riverbend Youth Arts'],
  top_public_recipients: ['Riverbend Youth Arts'],
  outcomes: [],
};

function getReportImage() {
  return screen.getByTestId('report-image', { includeHiddenElements: true });
}

async function findChartImages() {
  await waitFor(() => expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(2));
  return screen.UNSAFE_getAllByType(Image);
}

/** The position is given as fractions of the image's width and height. */
function readPixelColor(imageElement, xFraction, yFraction) {
  const [, base64] = imageElement.props.source.uri.split(',');
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  const pixelIndex =
    Math.floor(yFraction * image.height()) * image.width() + Math.floor(xFraction * image.width());
  const rgb = image.readPixels().slice(pixelIndex * 4, pixelIndex * 4 + 3);
  return `#${Buffer.from(rgb).toString('hex').toUpperCase()}`;
}

async function loadChartImages() {
  for (const image of await findChartImages()) fireEvent(image, 'loadEnd');
}

function findEnabledShareButton() {
  return screen.findByRole('button', { name: 'Share image', disabled: false });
}

beforeEach(async () => {
  jest.clearAllMocks();
  captureRef.mockResolvedValue(PNG_SIGNATURE.toString('base64'));
  jest.spyOn(Image, 'getSize').mockImplementation((_, onSuccess) => onSuccess(1620, 2025));
  stubNetwork({ 'GET /causes': { causes: [] } });
  renderScreen(<ExportButton report={REPORT} />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Export' })));
});

test('the captured view is written to a PNG file, which the share sheet opens', async () => {
  await loadChartImages();

  fireEvent.press(await findEnabledShareButton());

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^file:.*giving-report-2026-as-of-2027-01-08\.png$/),
      { mimeType: 'image/png' },
    ),
  );
  const [fileUri] = shareAsync.mock.lastCall;
  expect(Buffer.from(await new File(fileUri).bytes())).toEqual(PNG_SIGNATURE);
});

test('the donut is drawn clockwise from the top, largest cause first', async () => {
  const [donut] = await findChartImages();

  expect(readPixelColor(donut, 0.5, 0.95)).toBe(LIGHT_PALETTE.charts[0]);
  expect(readPixelColor(donut, 0.19, 0.19)).toBe(LIGHT_PALETTE.charts[1]);
});

test('a bar of a third of the amount has a third of the height', async () => {
  const [, bars] = await findChartImages();

  expect(readPixelColor(bars, 0.625, 0.69)).toBe(LIGHT_PALETTE.accent);
  expect(readPixelColor(bars, 0.625, 0.64)).not.toBe(LIGHT_PALETTE.accent);
});

test('nothing is captured before the charts are on screen', async () => {
  await findChartImages();
  await act(() => new Promise(requestAnimationFrame));

  expect(captureRef).not.toHaveBeenCalled();
});

test('by default the image names only the recipients of public grants', async () => {
  await findChartImages();

  expect(getReportImage()).toHaveTextContent(/Riverbend Youth Arts/);
  expect(getReportImage()).not.toHaveTextContent(/Hidden Harbour/);
});

test('with amounts switched off, the image has none', async () => {
  await findChartImages();

  fireEvent(screen.getByLabelText('Amounts'), 'valueChange', false);

  expect(getReportImage()).not.toHaveTextContent(/\$/);
});

test('after a switch changes, the earlier image cannot be shared', async () => {
  await loadChartImages();
  const shareButton = await findEnabledShareButton();

  fireEvent(screen.getByLabelText('Amounts'), 'valueChange', false);

  expect(shareButton).toBeDisabled();
});

test('a failed capture can be retried', async () => {
  captureRef.mockRejectedValueOnce(new Error('Out of memory'));
  await loadChartImages();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  await loadChartImages();

  expect(await findEnabledShareButton()).toBeOnTheScreen();
});
