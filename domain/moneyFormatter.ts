import { getCurrencyExponent } from './currencies';
import type { DecimalSeparator } from './decimalText';
import type { MoneyFormat } from './money';

export interface MoneyFormatter extends MoneyFormat {
  currencyCode: string;
  currencySymbol: string;
  /** `$38.00`, or `−$2.00`. */
  formatAmount: (minorUnits: number) => string;
  /** Omits decimals that are all zero: `$38`, but `$38.50`. */
  formatShortAmount: (minorUnits: number) => string;
}

export function createMoneyFormatter(
  currencyCode: string,
  locale: { languageTag: string; decimalSeparator: DecimalSeparator },
): MoneyFormatter {
  const exponent = getCurrencyExponent(currencyCode);
  const minorUnitsPerMajorUnit = 10 ** exponent;

  function createNumberFormat(fractionDigits: number): Intl.NumberFormat {
    return new Intl.NumberFormat(locale.languageTag, {
      style: 'currency',
      currency: currencyCode,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }
  const fullFormat = createNumberFormat(exponent);
  const wholeFormat = createNumberFormat(0);

  // The division is for display only. Intl rounds it back to the exact minor units.
  function formatSignedAmount(numberFormat: Intl.NumberFormat, minorUnits: number): string {
    const sign = minorUnits < 0 ? '−' : '';
    return sign + numberFormat.format(Math.abs(minorUnits) / minorUnitsPerMajorUnit);
  }

  return {
    currencyCode,
    exponent,
    decimalSeparator: locale.decimalSeparator,
    // Hermes on iOS has no formatToParts.
    currencySymbol: wholeFormat.format(0).replace(/[\p{Nd}\s]/gu, ''),
    formatAmount: minorUnits => formatSignedAmount(fullFormat, minorUnits),
    formatShortAmount: minorUnits =>
      formatSignedAmount(
        minorUnits % minorUnitsPerMajorUnit === 0 ? wholeFormat : fullFormat,
        minorUnits,
      ),
  };
}
