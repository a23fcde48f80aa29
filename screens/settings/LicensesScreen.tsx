import type { ReactNode } from 'react';
import notices from '../../assets/licenses/notices.json';
import { GroupedList } from '../../components/display/GroupedList';
import { ListRow } from '../../components/display/ListRow';
import { ThemedText } from '../../components/display/ThemedText';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Sheet } from '../../components/sheets/Sheet';
import { useShowSheet } from '../../contexts/SheetContext';
import { useBottomInset } from '../../hooks/useBottomInset';

const NOTICES = notices.map(notice => ({ ...notice, id: notice.name }));

export function LicensesScreen(): ReactNode {
  const showSheet = useShowSheet();
  const paddingBottom = useBottomInset();

  function showNotice({ name, text }: (typeof notices)[number]): void {
    void showSheet(() => (
      <Sheet title={name}>
        <ThemedText variant="caption" color="textMuted" selectable>
          {text}
        </ThemedText>
      </Sheet>
    ));
  }

  return (
    <Screen>
      <StackHeader title="Licences" subtitle="Wareboard is built on this work" />
      <GroupedList
        items={NOTICES}
        paddingBottom={paddingBottom}
        renderRow={notice => (
          <ListRow
            title={notice.name}
            subtitle={notice.license}
            onPress={() => showNotice(notice)}
          />
        )}
      />
    </Screen>
  );
}
