import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import notices from '../../assets/licenses/notices.json';
import { AppText } from '../../components/display/AppText';
import { GroupedRow } from '../../components/display/GroupedRow';
import { ListRow } from '../../components/display/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Sheet } from '../../components/sheets/Sheet';
import { useShowSheet } from '../../contexts/SheetContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { GUTTER } from '../../theme/layout';

export function LicensesScreen(): ReactNode {
  const showSheet = useShowSheet();
  const paddingBottom = useBottomInset();

  function showNotice({ name, text }: (typeof notices)[number]): void {
    void showSheet(() => (
      <Sheet title={name}>
        <AppText variant="caption" color="textMuted" selectable>
          {text}
        </AppText>
      </Sheet>
    ));
  }

  return (
    <Screen>
      <ScreenHeader title="Licences" subtitle="Wareboard is built on this work" />
      <FlashList
        data={notices}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === notices.length - 1}>
            <ListRow title={item.name} subtitle={item.license} onPress={() => showNotice(item)} />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}
