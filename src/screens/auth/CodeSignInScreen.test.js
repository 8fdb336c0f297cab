import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorReply, createScriptedApi, LOST_REPLY } from '../../../test/createScriptedApi';
import { pressButtonTwice } from '../../../test/formActions';
import { renderWithStore } from '../../../test/renderApp';
import { CodeSignInScreen } from './CodeSignInScreen';

const VERIFY_ROUTE = 'POST /auth/code/verify';

async function renderScreen() {
  const api = createScriptedApi();
  const { adapters } = await renderWithStore(
    <CodeSignInScreen route={{ params: { email: 'claire@example.com' } }} />,
    {
      httpAdapter: api.httpAdapter,
      now: '2027-04-03T10:00:00Z',
    },
  );
  return { api, adapters };
}

const enterCode = (text) => fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);

test('a pasted code is verified without its spaces', async () => {
  const { api } = await renderScreen();
  api.scriptReply(VERIFY_ROUTE, buildErrorReply(400, 'invalid_code'));

  enterCode('123 456');

  await screen.findByText('Invalid or expired code.');
  expect(api.getWrites()).toMatchObject([
    { body: { email: 'claire@example.com', code: '123456' } },
  ]);
});

test('typing after a refused code starts a new one', async () => {
  const { api } = await renderScreen();
  api.scriptReply(VERIFY_ROUTE, buildErrorReply(400, 'invalid_code'));
  enterCode('123456');
  await screen.findByText('Invalid or expired code.');

  enterCode('1234569');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('9');
});

test('an incomplete code does not count as a guess', async () => {
  const { api } = await renderScreen();
  enterCode('123');

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(screen.getByText('Enter all six digits.')).toBeOnTheScreen();
  expect(api.getWrites()).toEqual([]);
});

test('an unreachable server keeps the code and offers a retry', async () => {
  const { api } = await renderScreen();
  api.scriptReply(VERIFY_ROUTE, LOST_REPLY);

  enterCode('123456');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123456');
});

describe('a new code', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function advanceTo(adapters, instant) {
    adapters.clock.setNow(instant);
    act(() => jest.advanceTimersByTime(1000));
  }

  test('cannot be requested after 29 seconds', async () => {
    const { adapters } = await renderScreen();

    advanceTo(adapters, '2027-04-03T10:00:29Z');

    expect(screen.getByRole('button', { name: 'Send a new code in 1 s' })).toBeDisabled();
  });

  test('is requested once on a double tap', async () => {
    const { api, adapters } = await renderScreen();
    advanceTo(adapters, '2027-04-03T10:00:30Z');

    await pressButtonTwice('Send a new code');

    expect(api.getWrites()).toHaveLength(1);
  });

  test('requested after 30 seconds starts the delay again', async () => {
    const { adapters } = await renderScreen();
    advanceTo(adapters, '2027-04-03T10:00:30Z');

    fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  });
});
