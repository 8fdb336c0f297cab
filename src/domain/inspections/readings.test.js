import fc from 'fast-check';

import { getMeterDifference, listLowerMeterKinds, parseMeterReading } from './readings';

test.each([
  ['18420', 18420],
  ['18 420', 18420],
  ['18\u202f420 kWh', 18420],
  ['00312,456', 312.456],
  ['312.4 m3', 312.4],
  ['312,', 312],
  [',5', 0.5],
  ['0', 0],
  ['1,312.4', 1312.4],
  ['1.312,4', 1312.4],
])('parses the reading %j', (text, expected) => {
  expect(parseMeterReading(text, 'm³')).toBe(expected);
});

test.each(['', ',', 'abc', '-4', '1.2.3', '1,2345', '1e5', '10000000000'])(
  'rejects the reading %j',
  (text) => {
    expect(parseMeterReading(text, 'm³')).toBeNull();
  },
);

test.each([
  ['kWh', 18420],
  ['m³', 18.42],
])('reads 18,420 in %s as %d', (unit, expected) => {
  expect(parseMeterReading('18,420', unit)).toBe(expected);
});

test('the difference is exact to three decimals', () => {
  const thousandths = fc.integer({ min: 0, max: 999_999_999 });
  fc.assert(
    fc.property(thousandths, thousandths, (exit, entry) => {
      expect(getMeterDifference(exit / 1000, entry / 1000)).toBe((exit - entry) / 1000);
    }),
    { seed: 1 },
  );
});

test('only meters read at both visits can be lower', () => {
  const blank = { electricityOffPeak: null, hotWater: null };
  const entry = { meters: { ...blank, electricity: 100, water: 50, gas: 7 } };
  const exit = { meters: { ...blank, electricity: 99, water: null, gas: 7 } };

  expect(listLowerMeterKinds(exit, entry)).toEqual(['electricity']);
});
