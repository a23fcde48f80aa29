import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CheckMark } from '../../../components/display/CheckMark';
import { ThemedText } from '../../../components/display/ThemedText';
import { PiecePhoto } from '../../../components/pieces/PiecePhoto';
import { StageLabel } from '../../../components/pieces/StageLabel';
import { useMoneyFormatter, useStage } from '../../../contexts/StudioSetupContext';
import { formatSerialNumber } from '../../../domain/serialNumbers';
import type { PieceSummary } from '../../../services/pieces/listPieces';

/** Half of the gap between two columns. */
export const TILE_MARGIN = 6;

interface PieceTileProps {
  piece: PieceSummary;
  /** Undefined unless pieces are being selected. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

export function PieceTile({ piece, isSelected, onPress, onLongPress }: PieceTileProps): ReactNode {
  const { formatShortAmount } = useMoneyFormatter();
  const stageName = useStage(piece.stageId)?.name;
  const price = piece.price === null ? null : formatShortAmount(piece.price);
  const serialNumber = formatSerialNumber(piece.serialNumber);

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={[piece.name, serialNumber, stageName, price].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      className="mb-4 active:opacity-80"
      style={{ marginHorizontal: TILE_MARGIN }}
    >
      <PiecePhoto piece={piece} className="aspect-[9/10] rounded-card">
        {isSelected && (
          <View className="absolute inset-0 rounded-card border-[3px] border-primary" />
        )}
        {isSelected !== undefined && (
          <View className="absolute right-2.5 top-2.5 rounded-full bg-surface p-0.5">
            <CheckMark isChecked={isSelected} />
          </View>
        )}
      </PiecePhoto>
      <View className="flex-row flex-wrap justify-between gap-x-2 pt-2">
        <ThemedText variant="bodyStrong" numberOfLines={2} className="min-w-[55%] flex-1">
          {piece.name}
        </ThemedText>
        {price !== null && (
          <ThemedText variant="bodyStrong" numberOfLines={1} isNumeric>
            {price}
          </ThemedText>
        )}
      </View>
      <StageLabel stageId={piece.stageId} detail={serialNumber} />
    </Pressable>
  );
}
