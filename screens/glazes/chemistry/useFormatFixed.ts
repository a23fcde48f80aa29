import { usePlatform } from '../../../contexts/PlatformContext';

/** Returns a function that writes `fractionDigits` decimals with the device's separator. */
export function useFormatFixed(): (value: number, fractionDigits: number) => string {
  const { decimalSeparator } = usePlatform().locale;
  return (value, fractionDigits) => value.toFixed(fractionDigits).replace('.', decimalSeparator);
}
