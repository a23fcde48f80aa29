import { formatPlainAmount, type MoneyFormat } from '../../domain/money';

/** The initial text of an amount field, which is blank if there is no amount. */
export function formatFieldAmount(minorUnits: number | null, format: MoneyFormat): string {
  return minorUnits === null ? '' : formatPlainAmount(minorUnits, format);
}
