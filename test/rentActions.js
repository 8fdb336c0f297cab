import { act } from '@testing-library/react-native';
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

export function listQueuedRequests(store) {
  return selectOperations(store.getState()).map(({ method, url }) => `${method} ${url}`);
}

export function listQueuedBodies(store) {
  return selectOperations(store.getState()).map(({ body }) => body);
}
