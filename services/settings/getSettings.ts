import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { SettingsRow } from '../../database/tables/settings';
import { getCurrencyExponent } from '../../domain/currencies';
import type { MoneyFormat } from '../../domain/money';
import type { DeviceLocale } from '../../platform/device';
import { requireRow } from '../errors/serviceError';

export async function getSettings(executor: SqlExecutor): Promise<SettingsRow> {
  return requireRow(
    await executor.queryFirst<SettingsRow>(sql`SELECT * FROM settings`),
    'settings',
  );
}

/** The format in which a service parses a typed amount. */
export async function getMoneyFormat(
  executor: SqlExecutor,
  locale: DeviceLocale,
): Promise<MoneyFormat> {
  const { currency } = await getSettings(executor);
  return { exponent: getCurrencyExponent(currency), decimalSeparator: locale.decimalSeparator };
}
