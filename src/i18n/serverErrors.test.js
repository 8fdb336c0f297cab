import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resources } from './resources';

const SERVER_DIRECTORY = path.join(process.cwd(), 'server', 'quitus');

// The code is the first string argument of an error, after the HTTP status if there is one.
const ERROR_CODE_PATTERN =
  /\b(?!InvalidField|FieldValue)(?:\w+Error|Blocker|__init__)\(\s*(?:\d{3},\s*)?"([a-z]+(?:_[a-z]+)*)",/g;
const FIELD_CODE_PATTERN = /\b(?:InvalidFieldError\(\s*[^,()]+,|FieldValueError\()\s*"(\w+)"/g;
const STATUS_CODE_PATTERN = /\b\d{3}: "([a-z_]+)"/g;
const PYDANTIC_CODE_PATTERN = /^ {4}"\w+": "(\w+)",$/gm;

const UNSHOWN_CODES = [
  // The app handles these without a message.
  'cancelled',
  'sync_reset_required',
  // The app makes no request that gives these.

  'jobs_delayed',
  'method_not_allowed',
  'period_in_use',
  'period_scheduled',
];

const readSource = (name) => readFileSync(path.join(SERVER_DIRECTORY, name), 'utf8');
const findCodes = (source, pattern) => [...source.matchAll(pattern)].map(([, code]) => code);

const serverSource = readdirSync(SERVER_DIRECTORY, { recursive: true })
  .filter((name) => name.endsWith('.py'))
  .map(readSource)
  .join('\n');
const handlerSource = readSource('api/error_handlers.py');

const errorCodes = new Set([
  ...findCodes(serverSource, ERROR_CODE_PATTERN),
  ...findCodes(handlerSource, STATUS_CODE_PATTERN),
]);
const fieldCodes = new Set([
  ...findCodes(serverSource, FIELD_CODE_PATTERN),
  ...findCodes(readSource('validation_errors.py'), PYDANTIC_CODE_PATTERN),
]);

function isErrorTranslated(code) {
  const { errors, ...namespaces } = resources.en;
  return code in errors || Object.values(namespaces).some((namespace) => namespace.errors?.[code]);
}

test('the patterns find each form of error in the server’s source', () => {
  expect([...errorCodes]).toEqual(
    expect.arrayContaining([
      'lease_in_use',
      'document_void',
      'file_too_large',
      'payload_too_large',
    ]),
  );
  expect([...fieldCodes]).toEqual(
    expect.arrayContaining(['end_before_start', 'invalid_date', 'too_small']),
  );
});

test('every error code of the server is translated', () => {
  const shownCodes = [...errorCodes].filter((code) => !UNSHOWN_CODES.includes(code));

  expect(shownCodes.filter((code) => !isErrorTranslated(code))).toEqual([]);
});

test('every field code of the server is translated', () => {
  expect([...fieldCodes].filter((code) => !(code in resources.en.errors.fields))).toEqual([]);
});
