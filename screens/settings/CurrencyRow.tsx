import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { PickerSheet } from '../../components/sheets/PickerSheet';
import { usePlatform } from '../../contexts/PlatformContext';
import { useShowSheet } from '../../contexts/SheetContext';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { useChangeCurrencyMutation } from '../../hooks/settings/useSettingsMutations';
import { compareByName } from '../../services/catalog/catalogItems';
import { joinDetails } from '../../utils/text';
import { CURRENCY_NAMES } from './currencyNames';

const CODES_BY_NAME = Object.entries(CURRENCY_NAMES)
  .map(([code, name]) => ({ code, name }))
  .sort(compareByName)
  .map(({ code }) => code);

export function CurrencyRow(): ReactNode {
  const { currencyCode } = useMoneyFormatter();
  const deviceCurrencyCode = usePlatform().locale.currencyCode ?? currencyCode;
  const showSheet = useShowSheet();
  const changeCurrency = useChangeCurrencyMutation();

  async function chooseCurrency(): Promise<void> {
    const codes = new Set([currencyCode, deviceCurrencyCode, ...CODES_BY_NAME]);
    const chosenCode = await showSheet<string>(close => (
      <PickerSheet
        title="Currency"
        subtitle="Amounts aren’t converted: 38 stays 38."
        options={[...codes].map(code => ({
          value: code,
          label: CURRENCY_NAMES[code] ?? code,
          detail: code,
        }))}
        selectedValue={currencyCode}
        onSelect={close}
      />
    ));
    if (chosenCode !== undefined && chosenCode !== currencyCode) changeCurrency.mutate(chosenCode);
  }

  return (
    <ListRow
      title="Currency"
      subtitle={joinDetails([CURRENCY_NAMES[currencyCode], currencyCode])}
      leading={<IconTile icon={Coins} />}
      onPress={() => void chooseCurrency()}
    />
  );
}
