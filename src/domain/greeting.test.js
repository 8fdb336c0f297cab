import { getGreetingName } from './greeting';

test.each([
  ['Claire Moreau', 'Claire'],
  ['  Jean-Luc   Petit ', 'Jean-Luc'],
  ['Mme Moreau', 'Mme Moreau'],
  ['SCI Dupont & Fils', ''],
  ['', ''],
])('greets %j as %j', (fullName, expected) => {
  expect(getGreetingName(fullName)).toBe(expected);
});
