import { screen } from '@testing-library/react-native';

import { renderWithStore } from '../../../test/renderApp';
import { SubscriptionNotice } from './SubscriptionNotice';

test('nothing is shown early in the trial', async () => {
  await renderWithStore(<SubscriptionNotice />);

  expect(screen.queryByRole('button')).toBeNull();
});

test.each([
  ['2027-04-12T08:00:00Z', '3 days left in your free trial'],
  ['2027-04-14T08:00:00Z', '1 day left in your free trial'],
  ['2027-04-15T07:59:00Z', 'Your free trial ends today'],
  ['2027-04-15T08:00:00Z', 'Your free trial has ended'],
])('at %s the notice reads "%s"', async (now, expectedText) => {
  await renderWithStore(<SubscriptionNotice />, { now });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
