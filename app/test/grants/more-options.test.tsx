import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RecommendForm } from '@/features/grants/recommend-form';
import { FUND, NONPROFIT } from '../support/records';
import { renderScreen, stubNetwork } from '../support/render-screen';

const EMPTY_PAGE = { items: [], next_cursor: null };

test('a restored draft of a monthly grant is sent as a schedule', async () => {
  const requests = stubNetwork({
    'GET /causes': { causes: [] },
    'GET /pools': EMPTY_PAGE,
    'GET /campaigns': EMPTY_PAGE,
    'POST /schedules': { id: 'schedule' },
  });
  const onSuccess = jest.fn();
  const form = <RecommendForm fund={FUND} nonprofit={NONPROFIT} onSuccess={onSuccess} />;
  const { unmount } = renderScreen(form);
  fireEvent.changeText(screen.getByLabelText('Amount'), '200');
  fireEvent.changeText(screen.getByLabelText('Purpose'), 'Saturday classes');
  fireEvent.press(screen.getByText('More options'));
  fireEvent.press(screen.getByLabelText('When: Once, now'));
  fireEvent.press(screen.getByText('Monthly'));
  unmount();

  renderScreen(form);
  fireEvent.press(screen.getByRole('button', { name: 'Schedule grant' }));
  await waitFor(() => expect(onSuccess).toHaveBeenCalled());

  expect(requests.filter(({ body }) => body)).toMatchObject([
    { route: 'POST /schedules', body: { frequency: 'monthly', amount_minor: 200_00 } },
  ]);
});
