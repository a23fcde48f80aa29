import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../../components/display/RowGroup';
import { ThemedText } from '../../../components/display/ThemedText';
import { ValueRow } from '../../../components/display/ValueRow';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { PieceGlaze } from '../../../services/glazes/pieceGlazes';
import type { PieceDetail } from '../../../services/pieces/getPieceDetail';

export function PieceFacts({ piece }: { piece: PieceDetail }): ReactNode {
  const { glazes } = piece;
  return (
    <RowGroup>
      <ValueRow label="Clay" value={piece.clayBodyName} />
      {glazes.length === 0 && <ValueRow label="Glazes" value={null} />}
      {glazes.map((glaze, index) => (
        <GlazeRow
          key={index}
          label={glazes.length > 1 ? `Glaze ${index + 1}` : 'Glaze'}
          glaze={glaze}
        />
      ))}
      <ValueRow label="Location" value={piece.locationName} />
      {piece.notes !== '' && (
        <View className="gap-1 py-3.5">
          <ThemedText color="textMuted">Notes</ThemedText>
          <ThemedText selectable>{piece.notes}</ThemedText>
        </View>
      )}
    </RowGroup>
  );
}

function GlazeRow({ label, glaze }: { label: string; glaze: PieceGlaze }): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { recipeId, recipeVersionId, applicationNotes } = glaze;
  return (
    <View>
      <ValueRow
        label={label}
        value={glaze.label}
        onPress={() =>
          navigation.navigate('RecipeDetail', { recipeId, versionId: recipeVersionId })
        }
      />
      {applicationNotes !== '' && (
        <ThemedText
          variant="caption"
          color="textMuted"
          className={clsx('-mt-3 pb-3 pr-6', !isLargeText && 'text-right')}
        >
          {applicationNotes}
        </ThemedText>
      )}
    </View>
  );
}
