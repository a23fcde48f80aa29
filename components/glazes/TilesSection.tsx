import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useTilesQuery } from '../../hooks/glazes/useTileQueries';
import { GUTTER } from '../../theme/layout';
import { ThemedText } from '../display/ThemedText';
import { SectionHeading } from '../layout/SectionHeading';
import { QueryView } from '../states/QueryView';
import { TileCard } from './TileCard';

const CARD_WIDTH = 110;

interface TilesSectionProps {
  /** Selects the tiles, and is filled in on a tile that is added here. */
  owner: { versionId: string } | { firingId: string };
  emptyMessage: string;
}

/** A scrolling line of test tiles, for a `ScreenBody`. */
export function TilesSection({ owner, emptyMessage }: TilesSectionProps): ReactNode {
  const navigation = useNavigation();
  const query = useTilesQuery(owner);
  const width = CARD_WIDTH * Math.max(1, useWindowDimensions().fontScale);

  return (
    <View>
      <SectionHeading
        title="Test tiles"
        action={{ label: 'Add tile', onPress: () => navigation.navigate('TileEditor', owner) }}
      />
      <QueryView query={query}>
        {tiles =>
          tiles.length === 0 ? (
            <ThemedText color="textMuted">{emptyMessage}</ThemedText>
          ) : (
            <FlatList
              horizontal
              data={tiles}
              onEndReached={query.loadNextPage}
              showsHorizontalScrollIndicator={false}
              style={{ marginHorizontal: -GUTTER }}
              contentContainerStyle={{ paddingHorizontal: GUTTER, gap: 10 }}
              renderItem={({ item }) => (
                <View style={{ width }}>
                  <TileCard tile={item} />
                </View>
              )}
            />
          )
        }
      </QueryView>
    </View>
  );
}
