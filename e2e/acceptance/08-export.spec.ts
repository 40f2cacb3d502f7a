import { LIGHT_PALETTE } from '@philanthropy/core/theme/palette';
import { createFund } from '../../server/test/support/giving-factories';
import { createPaidGrant } from '../../server/test/support/report-factories';
import { expect, test } from '../support/fixtures';

/** Chromium on Linux has no share sheet. This one keeps the file that it is given. */
function installShareSheet() {
  navigator.canShare = () => true;
  window.sharedFile = new Promise((resolve) => {
    navigator.share = async ({ files }) => resolve(files[0]);
  });
}

/** Counts the pixels of each colour below the cover, which has the colour of the bars. */
async function inspectSharedFile(paperColor: string) {
  const file = await window.sharedFile;
  const bitmap = await createImageBitmap(file);
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  const pixels = new DataView(context.getImageData(0, 0, bitmap.width, bitmap.height).data.buffer);

  const paperRgb = parseInt(paperColor.slice(1), 16);
  const pixelCounts = {};
  for (let offset = 0; offset < pixels.byteLength; offset += 4) {
    const rgb = pixels.getUint32(offset) >>> 8;
    if (rgb === paperRgb || paperRgb in pixelCounts) pixelCounts[rgb] = (pixelCounts[rgb] ?? 0) + 1;
  }
  return { name: file.name, type: file.type, width: bitmap.width, pixelCounts };
}

test('Export opens the share sheet with a PNG that has both charts', async ({ app, openApp }) => {
  const fund = await createFund(app, { balanceMinor: 5000_00 });
  await createPaidGrant(app, fund, 1500_00, '2024-02-01');
  await createPaidGrant(app, fund, 500_00, '2024-08-01', { cause: 'arts' });
  const member = await openApp(fund.owner, '/reports', { colorScheme: 'dark' });
  await member.page.evaluate(installShareSheet);

  await member.chooseOption('Year', '2024');
  await member.pressButton('Export');
  await member.pressDialogButton('Share image');

  const image = await member.page.evaluate(inspectSharedFile, LIGHT_PALETTE.canvas);
  const countPixels = (color: string) => image.pixelCounts[parseInt(color.slice(1), 16)] ?? 0;
  const [educationArea, artsArea] = LIGHT_PALETTE.charts.map(countPixels);
  expect(image.name).toMatch(/^giving-report-2024-.*\.png$/);
  expect([image.type, image.width]).toEqual(['image/png', 1620]);
  // A legend's swatch has under 500 pixels.
  expect(artsArea).toBeGreaterThan(15_000);
  expect(educationArea / (educationArea + artsArea)).toBeCloseTo(0.75, 1);
  expect(countPixels(LIGHT_PALETTE.accent)).toBeGreaterThan(10_000);
});
