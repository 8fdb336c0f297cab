import { ApiError } from '../api/ApiError';
import { getErrorMessage, getFieldErrorMessage } from './errorMessages';

test('a code is translated from the given namespace', () => {
  expect(getErrorMessage(new ApiError({ code: 'invalid_code' }), 'auth')).toBe(
    'Invalid or expired code.',
  );
});

test('a code that the namespace lacks is translated from the shared errors', () => {
  expect(getErrorMessage('not_found', 'auth')).toBe('This no longer exists.');
});

test.each([new TypeError('x is undefined'), 'unlisted_code'])(
  '%s gets the generic message',
  (error) => {
    expect(getErrorMessage(error)).toBe('That didn’t work. Please try again.');
  },
);

test('a built-in zod message is never shown', () => {
  expect(getFieldErrorMessage('Invalid input: expected string, received null')).toBe(
    'Check this value.',
  );
});
