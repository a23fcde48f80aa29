/** ISO 4217 minor-unit exponents that differ from 2. */
const CURRENCY_CODES_BY_EXPONENT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
  3: 'BHD IQD JOD KWD LYD OMR TND'.split(' '),
};

/** Used when the device reports no currency. */
export const FALLBACK_CURRENCY_CODE = 'USD';

export function getCurrencyExponent(currencyCode: string): number {
  if (CURRENCY_CODES_BY_EXPONENT[0].includes(currencyCode)) return 0;
  if (CURRENCY_CODES_BY_EXPONENT[3].includes(currencyCode)) return 3;
  return 2;
}
