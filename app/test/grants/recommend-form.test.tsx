import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RecommendForm } from '@/features/grants/recommend-form';
import { FUND, NONPROFIT } from '../support/records';
import { renderScreen, stubNetwork } from '../support/render-screen';

function submitForm(amountText, onSuccess = jest.fn()) {
  renderScreen(<RecommendForm fund={FUND} nonprofit={NONPROFIT} onSuccess={onSuccess} />);
  fireEvent.changeText(screen.getByLabelText('Amount'), amountText);
  fireEvent.changeText(screen.getByLabelText('Purpose'), 'Saturday classes');
  fireEvent.press(screen.getByRole('button', { name: 'Submit recommendation' }));
}

test.each([
  ['1,500.00', 'That’s more than the $1,000.00 available.'],
  ['99.99', 'The smallest grant is $100.00.'],
  ['100.005', 'Use at most 2 decimals.'],
])('the amount %s is refused at its field', async (amountText, expected) => {
  stubNetwork({ 'GET /causes': { causes: [] } });

  submitForm(amountText);

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

test('a retry sends the same Idempotency-Key', async () => {
  const answerGrant = jest
    .fn()
    .mockReturnValueOnce(new Response('', { status: 502 }))
    .mockReturnValue({ id: 'grant' });
  const requests = stubNetwork({ 'GET /causes': { causes: [] }, 'POST /grants': answerGrant });
  const onSuccess = jest.fn();

  submitForm('128.14', onSuccess);
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  await waitFor(() => expect(onSuccess).toHaveBeenCalled());

  const [firstRequest, retryRequest] = requests.filter(({ route }) => route === 'POST /grants');
  expect(firstRequest).toMatchObject({
    headers: { 'idempotency-key': expect.stringMatching(/^[0-9a-f-]{36}$/) },
    body: { amount_minor: 12814 },
  });
  expect(retryRequest).toEqual(firstRequest);
});

test('offline, the form is disabled and says so', () => {
  onlineManager.setOnline(false);

  renderScreen(<RecommendForm fund={FUND} nonprofit={NONPROFIT} onSuccess={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Submit recommendation' })).toBeDisabled();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});
