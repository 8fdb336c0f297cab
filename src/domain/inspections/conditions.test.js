import { buildCheckedItem, buildExitItem } from '../../../test/inspectionFactories';
import { isItemChanged, isItemWorse } from './conditions';

test.each([
  ['new', 'good', true],
  ['good', 'poor', true],
  ['poor', 'missing', true],
  ['fair', 'fair', false],
  ['poor', 'new', false],
])('%s at entry and %s at exit gives isItemWorse %s', (entryCondition, condition, expected) => {
  const item = buildExitItem({ condition, entry: { condition: entryCondition } });

  expect(isItemWorse(item)).toBe(expected);
});

test('a lower quantity is worse', () => {
  expect(isItemWorse(buildExitItem({ quantity: 3, entry: { quantity: 4 } }))).toBe(true);
});

test('an improved item is changed', () => {
  expect(isItemChanged(buildExitItem({ condition: 'new' }))).toBe(true);
});

test('an item absent from the entry report is not worse', () => {
  expect(isItemWorse(buildCheckedItem({ condition: 'poor' }))).toBe(false);
});
