import { fireEvent, screen } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { GrantTimeline } from '@/features/grants/grant-timeline';
import { GoalForm } from '@/features/home/goal-form';
import { areAmountsHiddenAtom } from '@/ui/amount';
import { renderScreen } from '../support/render-screen';

beforeEach(() => getDefaultStore().set(areAmountsHiddenAtom, true));

test('a prefilled amount is masked until its field is focused', () => {
  const dashboard = { currency: 'USD', yearly_goal_minor: 7654_00, last_year: {} };
  renderScreen(<GoalForm dashboard={dashboard} />);
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/7,?654/);

  fireEvent(screen.getByLabelText('Amount'), 'focus');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7654.00');
});

test('an amount in a reason is masked', () => {
  const step = { kind: 'grant.declined', at: '2027-01-08T12:00:00Z', reason: 'Try $5,000 first.' };

  renderScreen(<GrantTimeline grant={{ status: 'declined', timeline: [step] }} />);

  expect(screen.getByText('Try •••••• first.')).toBeOnTheScreen();
});
