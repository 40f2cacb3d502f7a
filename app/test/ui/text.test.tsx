import { DARK_PALETTE, LIGHT_PALETTE } from '@philanthropy/core/theme/palette';
import { render, screen } from '@testing-library/react-native';
import { Text } from '@/ui/text';
import { PaletteContext } from '@/ui/theme';

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
  ['derived', { ...DARK_PALETTE, ink: '#ABCDEF' }],
])('text takes its colour from a %s palette', (_name, palette) => {
  render(
    <PaletteContext value={palette}>
      <Text>Balance</Text>
    </PaletteContext>,
  );

  expect(screen.getByText('Balance')).toHaveStyle({ color: palette.ink });
});
