import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import appManifest from '../../app.json';
import { Banner } from '../../components/display/Banner';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { RowGroup } from '../../components/display/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyView } from '../../components/states/EmptyView';
import type { RootScreenProps } from '../../navigation/types';

const CREDITS = [
  {
    title: 'Material analyses and cones',
    subtitle: 'Aaron Filson’s glazecalc-catalog, with Orton’s cone temperatures',
  },
  { title: 'Stull chart', subtitle: 'R. T. Stull, 1912, digitised by Derek Au' },
  { title: 'Type and icons', subtitle: 'Fraunces, Plus Jakarta Sans and Lucide' },
];

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactNode {
  return (
    <Screen>
      <StackHeader title="About" />
      <ScreenBody>
        <View className="-my-5">
          <EmptyView
            illustration="pots"
            title="Wareboard"
            message={`Version ${appManifest.expo.version}`}
          />
        </View>
        <Banner
          tone="success"
          icon={ShieldCheck}
          title="Your studio stays yours"
          message="Wareboard never uses the network, and its makers collect no data. There is no account. Your records are kept on this phone and in the backups you make."
        />
        <View>
          <SectionHeading title="Credits" />
          <RowGroup>
            {CREDITS.map(credit => (
              <ListRow key={credit.title} {...credit} />
            ))}
          </RowGroup>
        </View>
        <RowGroup>
          <ListRow
            title="Open-source licences"
            leading={<IconTile icon={ScrollText} tone="neutral" />}
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
