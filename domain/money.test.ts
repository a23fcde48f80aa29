import fc from 'fast-check';
import { formatPlainAmount, parseMoney } from './money';

describe.each(['.', ','])('parseMoney with the device separator "%s"', decimalSeparator => {
  const format = { exponent: 2, decimalSeparator };

  test.each([
    ['12.5', 1250],
    ['12,50', 1250],
    [' $12.50 ', 1250],
    ['12,50 €', 1250],
    ['R$ 12,50', 1250],
    ['12.50 USD', 1250],
    ['12 kr.', 1200],
    ['12.', 1200],
    ['.5', 50],
    ['19.99', 1999],
    ['1,234.50', 123450],
    ['1.234,50', 123450],
    ['1 234,50', 123450],
    ['1\u202f234,50', 123450],
    ['1’234.50', 123450],
    ['1,23,456.50', 12345650],
    ['1,234,567', 123456700],
    ['１２．５', 1250],
    ['١٢٫٥', 1250],
    ['99,999,999.00', 9999999900],
  ])('reads %j as %d', (text, minorUnits) => {
    expect(parseMoney(text, format)).toEqual({ ok: true, minorUnits });
  });

  test.each([
    ['  ', 'NUMBER_REQUIRED'],
    ['-5', 'NUMBER_NEGATIVE'],
    ['-$5', 'NUMBER_NEGATIVE'],
    ['1e3', 'NUMBER_MALFORMED'],
    ['12.3.4', 'NUMBER_MALFORMED'],
    ['abc', 'NUMBER_MALFORMED'],
    ['$', 'NUMBER_MALFORMED'],
    ['12k', 'NUMBER_MALFORMED'],
    ['50¢', 'NUMBER_MALFORMED'],
    ['12 50', 'NUMBER_MALFORMED'],
    ['1,234,50', 'NUMBER_MALFORMED'],
    ['0.125', 'AMOUNT_TOO_MANY_DECIMALS'],
    ['100000000', 'AMOUNT_TOO_LARGE'],
    ['9'.repeat(100_000), 'AMOUNT_TOO_LARGE'],
  ])('refuses case %# with its cause', (text, errorCode) => {
    expect(parseMoney(text, format)).toEqual({ ok: false, errorCode });
  });

  test('reads back every amount that formatPlainAmount writes', () => {
    fc.assert(
      fc.property(fc.constantFrom(0, 2, 3), fc.nat(99_999_999), (exponent, minorUnits) => {
        const text = formatPlainAmount(minorUnits, { exponent, decimalSeparator });

        expect(parseMoney(text, { exponent, decimalSeparator })).toEqual({ ok: true, minorUnits });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test('1,234 is a thousand where the device separator is a point', () => {
  expect(parseMoney('1,234', { exponent: 2, decimalSeparator: '.' })).toEqual({
    ok: true,
    minorUnits: 123400,
  });
});

test.each(['1,234', '1,000'])(
  '%s has too many decimals where the device separator is a comma',
  text => {
    expect(parseMoney(text, { exponent: 2, decimalSeparator: ',' })).toEqual({
      ok: false,
      errorCode: 'AMOUNT_TOO_MANY_DECIMALS',
    });
  },
);

test('a currency with no decimals accepts a zero fraction', () => {
  expect(parseMoney('1200.00', { exponent: 0, decimalSeparator: '.' })).toEqual({
    ok: true,
    minorUnits: 1200,
  });
});

test('a currency with no decimals refuses any other fraction', () => {
  expect(parseMoney('12.5', { exponent: 0, decimalSeparator: '.' }).ok).toBe(false);
});

test('formatPlainAmount pads an amount below one major unit', () => {
  expect(formatPlainAmount(5, { exponent: 3, decimalSeparator: '.' })).toBe('0.005');
});
