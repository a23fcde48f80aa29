import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../components/display/RowGroup';
import { FiringListRow } from '../../components/firings/FiringListRow';
import { SectionHeading } from '../../components/layout/SectionHeading';
import type { FiringSummary } from '../../services/firings/listFirings';

/** The firings that are waiting to be unloaded. */
export function LoadedKilnsSection({ firings }: { firings: FiringSummary[] }): ReactNode {
  const navigation = useNavigation();
  if (firings.length === 0) return null;

  return (
    <View>
      <SectionHeading
        title="In the kiln"
        action={{ label: 'All firings', onPress: () => navigation.navigate('Firings') }}
      />
      <RowGroup>
        {firings.map(firing => (
          <FiringListRow
            key={firing.id}
            firing={firing}
            onPress={() => navigation.navigate('FiringDetail', { firingId: firing.id })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
