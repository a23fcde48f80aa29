import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Tag from 'lucide-react-native/icons/tag';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BackupSettingsRows } from '../../components/backup/BackupSettingsRows';
import { CATALOG_LABELS } from '../../components/catalog/catalogLabels';
import { RemindersRow } from '../../components/checks/RemindersRow';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { RowGroup } from '../../components/display/RowGroup';
import { CsvExportRows } from '../../components/exports/CsvExportRows';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { StackHeader } from '../../components/layout/StackHeader';
import { useStages } from '../../contexts/StudioSetupContext';
import type { RootScreenProps } from '../../navigation/types';
import type { CatalogKind } from '../../services/catalog/catalogItems';
import { CurrencyRow } from './CurrencyRow';

const CATALOG_ROWS: { kind: CatalogKind; icon: LucideIcon; subtitle: string }[] = [
  { kind: 'clayBodies', icon: Mountain, subtitle: 'With their cone ranges' },
  { kind: 'locations', icon: MapPin, subtitle: 'Shelves, boxes and galleries' },
  { kind: 'tags', icon: Tag, subtitle: 'Rename, merge or delete' },
];

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const stageCount = useStages().length;
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScreenBody>
        <View>
          <SectionHeading title="Keep it safe" />
          <BackupSettingsRows />
        </View>
        <View>
          <SectionHeading title="Studio" />
          <RowGroup>
            <ListRow
              title="Stages"
              subtitle={`${pluralize('column', stageCount, true)} on the Board`}
              leading={<IconTile icon={SquareKanban} />}
              onPress={() => navigation.navigate('Stages')}
            />
            {CATALOG_ROWS.map(({ kind, icon, subtitle }) => (
              <ListRow
                key={kind}
                title={CATALOG_LABELS[kind].plural}
                subtitle={subtitle}
                leading={<IconTile icon={icon} />}
                onPress={() => navigation.navigate('Catalog', { kind })}
              />
            ))}
            <CurrencyRow />
            <RemindersRow />
          </RowGroup>
        </View>
        <View>
          <SectionHeading title="Spreadsheets" />
          <CsvExportRows />
        </View>
        <RowGroup>
          <ListRow
            title="About Wareboard"
            subtitle="Privacy, credits and licences"
            leading={<IconTile icon={Info} tone="neutral" />}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
