import { getDevApiUrl } from './getDevApiUrl';

test.each([
  ['localhost:8081', 'http://localhost:8000'],
  ['laptop.local:8081', 'http://laptop.local:8000'],
  ['[::1]:8081', 'http://[::1]:8000'],
  ['localhost', 'http://localhost:8000'],
])('the bundler at %s gives the API at %s', (bundlerHost, expectedUrl) => {
  expect(getDevApiUrl(bundlerHost)).toBe(expectedUrl);
});
