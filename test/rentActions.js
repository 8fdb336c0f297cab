import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { selectOperations } from '../src/sync';

/** Drags the Home row of `rentPeriod` by `distance` points and releases it. */
export function swipeRow(rentPeriod, distance = 200) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${rentPeriod.id}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 20 },
      { state: State.ACTIVE, translationX: distance },
      { state: State.END, translationX: distance },
    ]),
  );
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not awaited, since it can wait for the answer to a dialog.
  await act(async () => {
    fireEvent.press(button);
  });
}

export function listQueuedRequests(store) {
  return selectOperations(store.getState()).map(({ method, url }) => `${method} ${url}`);
}
