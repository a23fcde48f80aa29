import { createMoneyFormatter } from './moneyFormatter';

const locale = { languageTag: 'en-US', decimalSeparator: '.' };

test.each([
  ['USD', 123450, '$1,234.50'],
  ['JPY', 3800, '¥3,800'],
  ['KWD', 1250, 'KWD\u00a01.250'],
])('%s is shown with its own number of decimals', (currencyCode, minorUnits, expected) => {
  expect(createMoneyFormatter(currencyCode, locale).formatAmount(minorUnits)).toBe(expected);
});

test('a negative amount has a minus sign', () => {
  expect(createMoneyFormatter('USD', locale).formatAmount(-200)).toBe('−$2.00');
});

test('the short form drops only a zero fraction', () => {
  const { formatShortAmount } = createMoneyFormatter('USD', locale);

  expect([formatShortAmount(3800), formatShortAmount(3850)]).toEqual(['$38', '$38.50']);
});

test('the symbol is found where it follows the number', () => {
  const formatter = createMoneyFormatter('EUR', { languageTag: 'de-DE', decimalSeparator: ',' });

  expect(formatter.currencySymbol).toBe('€');
});
