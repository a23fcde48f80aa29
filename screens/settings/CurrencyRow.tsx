import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { PickerSheet } from '../../components/sheets/PickerSheet';
import { usePlatform } from '../../contexts/PlatformContext';
import { useShowSheet } from '../../contexts/SheetContext';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { useChangeCurrencyMutation } from '../../hooks/settings/useSettingsMutations';
import { joinDetails } from '../../utils/text';
import { CURRENCY_NAMES } from './currencyNames';

export function CurrencyRow(): ReactNode {
  const { currencyCode } = useMoneyFormatter();
  const deviceCurrencyCode = usePlatform().locale.currencyCode ?? currencyCode;
  const showSheet = useShowSheet();
  const changeCurrency = useChangeCurrencyMutation();

  async function chooseCurrency(): Promise<void> {
    const codes = new Set([currencyCode, deviceCurrencyCode, ...Object.keys(CURRENCY_NAMES)]);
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
