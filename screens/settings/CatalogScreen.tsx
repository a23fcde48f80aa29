import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { CATALOG_LABELS } from '../../components/catalog/catalogLabels';
import { Button } from '../../components/controls/Button';
import { GroupedList } from '../../components/display/GroupedList';
import { ListRow } from '../../components/display/ListRow';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyView } from '../../components/states/EmptyView';
import type { IllustrationSubject } from '../../components/states/Illustration';
import { QueryView } from '../../components/states/QueryView';
import { useShowSheet } from '../../contexts/SheetContext';
import { formatCone } from '../../domain/cones';
import { useCatalogEntriesQuery } from '../../hooks/catalog/useCatalogQuery';
import type { RootScreenProps } from '../../navigation/types';
import type { CatalogKind } from '../../services/catalog/catalogItems';
import type { CatalogEntry } from '../../services/catalog/catalogUsage';
import { joinDetails } from '../../utils/text';
import { CatalogEditorSheet } from './CatalogEditorSheet';
import { describeCatalogUsage } from './describeCatalogUsage';

const EMPTY_STATES: Record<CatalogKind, { illustration: IllustrationSubject; message: string }> = {
  clayBodies: {
    illustration: 'pots',
    message: 'Give a clay its cone range, and you’re warned before you overfire it.',
  },
  locations: {
    illustration: 'crate',
    message: 'Name your shelves and boxes, and you’ll know where every pot is.',
  },
  tags: { illustration: 'tiles', message: 'Tags gather pieces by form, range or order.' },
};

export function CatalogScreen({ route }: RootScreenProps<'Catalog'>): ReactNode {
  const { kind } = route.params;
  const { singular, plural } = CATALOG_LABELS[kind];
  const entriesQuery = useCatalogEntriesQuery(kind);
  const showSheet = useShowSheet();

  function openEditor(entry?: CatalogEntry): void {
    void showSheet(close => <CatalogEditorSheet kind={kind} entry={entry} onDone={close} />);
  }

  return (
    <Screen>
      <StackHeader title={plural} />
      <QueryView query={entriesQuery}>
        {entries => (
          <GroupedList
            items={entries}
            emptyState={
              <EmptyView title={`No ${plural.toLowerCase()} yet`} {...EMPTY_STATES[kind]} />
            }
            renderRow={entry => (
              <ListRow
                title={entry.name}
                subtitle={joinDetails([
                  entry.coneRange && formatCone(entry.coneRange),
                  describeCatalogUsage(entry) || 'Not used yet',
                ])}
                onPress={() => openEditor(entry)}
              />
            )}
          />
        )}
      </QueryView>
      <BottomBar>
        <Button label={`Add a ${singular.toLowerCase()}`} icon={Plus} onPress={openEditor} />
      </BottomBar>
    </Screen>
  );
}
