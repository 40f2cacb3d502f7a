import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Markdown } from '@/features/library/markdown/markdown';
import { openLink } from '@/platform/open-link';

const openUrl = jest.spyOn(Linking, 'openURL');
beforeEach(() => openUrl.mockReset());

test('a web link opens in the browser', () => {
  render(<Markdown text="See [our site](https://example.test/page)." />);

  fireEvent.press(screen.getByRole('link', { name: 'our site' }));

  expect(openUrl).toHaveBeenCalledWith('https://example.test/page');
});

test.each(['tel:5550100', 'philanthropy://settings', 'javascript:void(0)//https://example.test'])(
  '%s does not open',
  async (url) => {
    expect(await openLink(url)).toBe(false);
    expect(openUrl).not.toHaveBeenCalled();
  },
);

test('an image is drawn as its description', () => {
  render(<Markdown text="![A chart](https://example.test/chart.png)" />);

  expect(screen.getByText('A chart')).toBeTruthy();
  expect(JSON.stringify(screen.toJSON())).not.toContain('example.test');
});
