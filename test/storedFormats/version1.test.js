/**
 * version1.json is what the first release stored on a phone. Never edit it: every later release
 * must open it. April is synced; May was swiped and sent offline, with its first reply lost; a new
 * tenant was rejected; an inspection was started.
 */
import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { AppRoot } from '../../src/app/AppRoot';
import { createStore } from '../../src/app/store';
import { restoreSession, selectPreferences } from '../../src/features/session';
import { AdaptersContext } from '../../src/hooks/useAdapters';
import { networkChanged, selectRecords, synchronize } from '../../src/sync';
import { createScriptedApi } from '../createScriptedApi';
import { createTestAdapters } from '../createTestAdapters';
import sample from './version1.json';

jest.useFakeTimers();

let api;
let adapters;
let store;

beforeEach(() => {
  api = createScriptedApi();
  adapters = createTestAdapters({ now: '2027-05-03T10:00:00Z', httpAdapter: api.httpAdapter });
  for (const [adapterName, valuesByKey] of Object.entries(sample)) {
    for (const [key, value] of Object.entries(valuesByKey)) {
      adapters[adapterName].valuesByKey.set(key, JSON.stringify(value));
    }
  }
  store = createStore(adapters);
  store.dispatch(networkChanged(false));
});

test('Home shows the offline swipe and the rejected change', async () => {
  render(
    <AdaptersContext value={adapters}>
      <Provider store={store}>
        <AppRoot />
      </Provider>
    </AdaptersContext>,
  );

  expect(await screen.findByText('1 of 1 paid')).toBeOnTheScreen();
  expect(screen.getByText('1 change needs your attention')).toBeOnTheScreen();
});

test('the confirmed and the pending receipt both load', async () => {
  await store.dispatch(restoreSession());

  const documents = selectRecords(store.getState(), 'documents');
  expect(documents.map(({ number }) => number)).toEqual(['Q-2027-0001', null]);
});

test('the preferences load', async () => {
  await store.dispatch(restoreSession());

  expect(selectPreferences(store.getState()).appearance).toBe('dark');
});

test('the queue is sent in order, without the rejected change', async () => {
  await store.dispatch(restoreSession());

  await store.dispatch(synchronize());

  expect(api.getWrites().map(({ route }) => route)).toEqual([
    'POST /payments',
    'POST /documents',
    expect.stringMatching(/^POST \/documents\/.+\/send$/),
    'POST /inspections',
  ]);
});
