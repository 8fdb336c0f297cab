import fc from 'fast-check';

import {
  buildAmountCents,
  buildOptionalDecimal,
  buildRequiredText,
  formatDecimalInput,
  optionalEmail,
  optionalPhone,
  parseDecimal,
  requiredEmail,
} from './fields';

const getErrorCode = (rule, text) => rule.safeParse(text).error?.issues[0].message;

describe('required text', () => {
  test('is trimmed, and keeps its punctuation and markup', () => {
    expect(buildRequiredText().parse('  SCI Dupont & Fils <b> ')).toBe('SCI Dupont & Fils <b>');
  });

  test.each([
    ['   ', 'required'],
    ['x'.repeat(201), 'too_long'],
  ])('refuses blank or overlong text, case %#', (text, expectedCode) => {
    expect(getErrorCode(buildRequiredText(), text)).toBe(expectedCode);
  });
});

describe('an email address', () => {
  test.each([
    [' Lea.Fontaine@Example.COM ', 'lea.fontaine@example.com'],
    ["o'neil+rent@mail.example.fr", "o'neil+rent@mail.example.fr"],
    ['\u202alea@example.com\u202c', 'lea@example.com'],
    ['', null],
  ])('%j is read as %j', (text, expected) => {
    expect(optionalEmail.parse(text)).toBe(expected);
  });

  test.each(['lea', 'lea@example', 'lea @example.com', 'lea@example,com', 'a@b.fr, c@d.fr'])(
    '%j is refused',
    (text) => {
      expect(getErrorCode(optionalEmail, text)).toBe('invalid_email');
    },
  );

  test('is reported as missing when required and blank', () => {
    expect(getErrorCode(requiredEmail, ' ')).toBe('required');
  });
});

describe('a phone number', () => {
  test.each(['06 12 34 56 78', '06.12.34.56.78', '+33 (0)6 12 34 56 78', '(555) 010-0199'])(
    '%j is kept as typed',
    (text) => {
      expect(optionalPhone.parse(text)).toBe(text);
    },
  );

  test.each(['06 12', 'call me', '06+12345678'])('%j is refused', (text) => {
    expect(getErrorCode(optionalPhone, text)).toBe('invalid_phone');
  });
});

describe('an amount', () => {
  test.each([
    ['1 024,10 €', {}, 102_410],
    ['100000', {}, 10_000_000],
    ['', { allowZero: true }, 0],
    ['', { optional: true }, null],
  ])('%j with %j is %j', (text, options, expectedCents) => {
    expect(buildAmountCents(options).parse(text)).toBe(expectedCents);
  });

  test.each([
    ['', 'required'],
    ['0', 'not_positive'],
    ['-5', 'invalid_amount'],
    ['100000,01', 'amount_too_large'],
  ])('%j is refused as %s', (text, expectedCode) => {
    expect(getErrorCode(buildAmountCents(), text)).toBe(expectedCode);
  });
});

describe('a decimal', () => {
  test.each([
    ['44,5', 44.5],
    ['44.5', 44.5],
    ['18 420', 18_420],
    ['', null],
  ])('%j is %j', (text, expected) => {
    expect(buildOptionalDecimal().parse(text)).toBe(expected);
  });

  test.each([
    ['4 5', 'invalid_number'],
    ['1e3', 'invalid_number'],
    ['-1', 'invalid_number'],
    ['0', 'not_positive'],
    ['101', 'too_large'],
  ])('%j is refused as %s', (text, expectedCode) => {
    expect(getErrorCode(buildOptionalDecimal({ max: 100 }), text)).toBe(expectedCode);
  });

  test('is parsed back from its formatted text in both languages', () => {
    const decimals = fc.nat({ max: 100_000_000 }).map((thousandths) => thousandths / 1000);
    fc.assert(
      fc.property(decimals, fc.constantFrom('en', 'fr'), (number, language) => {
        expect(parseDecimal(formatDecimalInput(number, language))).toBe(number);
      }),
      { seed: 1 },
    );
  });
});
