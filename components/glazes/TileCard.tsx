import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { TileSummary } from '../../services/glazes/tileQueries';
import { ThemedText } from '../display/ThemedText';
import { describeRating } from './RatingBadge';
import { TilePhoto } from './TilePhoto';

/** A tile's photo, rating and name. It fills the width of its parent and opens the tile. */
export function TileCard({ tile }: { tile: TileSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`Tile ${tile.tileCode}, ${tile.versionLabel}, ${describeRating(tile.rating)}`}
      onPress={() => navigation.navigate('TileDetail', { tileId: tile.id })}
      className="active:opacity-70"
    >
      <TilePhoto
        fileName={tile.coverFileName}
        rating={tile.rating}
        tileCode={tile.tileCode}
        className="mb-1.5 aspect-square w-full rounded-card"
      />
      <ThemedText variant="captionStrong" numberOfLines={2}>
        {tile.versionLabel}
      </ThemedText>
      <ThemedText variant="caption" color="textMuted" numberOfLines={1}>
        {tile.clayBodyName ?? 'Clay not noted'}
      </ThemedText>
    </Pressable>
  );
}
