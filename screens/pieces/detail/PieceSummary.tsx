import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PieceChecksSection } from '../../../components/checks/PieceChecksSection';
import { Banner } from '../../../components/display/Banner';
import { ThemedText } from '../../../components/display/ThemedText';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { PieceSaleSection } from '../../../components/sales/PieceSaleSection';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { formatSerialNumber } from '../../../domain/serialNumbers';
import type { PieceDetail } from '../../../services/pieces/getPieceDetail';
import { joinDetails } from '../../../utils/text';
import { PieceFacts } from './PieceFacts';
import { StageProgress } from './StageProgress';
import type { PieceActions } from './usePieceActions';

interface PieceSummaryProps {
  piece: PieceDetail;
  actions: PieceActions;
}

/** Everything between the photos, which it overlaps, and the journal's first entry. */
export function PieceSummary({ piece, actions }: PieceSummaryProps): ReactNode {
  const { formatShortAmount } = useMoneyFormatter();
  const details = joinDetails([
    formatSerialNumber(piece.serialNumber),
    piece.batchSize > 1 && `batch of ${piece.batchSize}`,
    piece.tagNames.join(', '),
  ]);

  return (
    <View className="-mt-6 gap-4 rounded-t-sheet bg-background px-5 pb-1 pt-5">
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
        <View className="shrink grow basis-44">
          <ThemedText variant="title" role="heading" maxFontSizeMultiplier={1.5}>
            {piece.name}
          </ThemedText>
          <ThemedText variant="caption" color="textMuted">
            {details}
          </ThemedText>
        </View>
        {piece.price !== null && (
          <ThemedText variant="title" isNumeric maxFontSizeMultiplier={1.5} className="shrink">
            {formatShortAmount(piece.price)}
          </ThemedText>
        )}
      </View>
      <StageProgress
        piece={piece}
        onChangeStage={piece.saleId === null ? actions.chooseStage : undefined}
      />
      {piece.editDraftId !== null && (
        <Banner
          message="You have changes to this piece that aren’t saved yet."
          action={{ label: 'Continue editing', onPress: actions.editPiece }}
        />
      )}
      <PieceFacts piece={piece} />
      <PieceSaleSection pieceId={piece.id} />
      <PieceChecksSection pieceId={piece.id} />
      <SectionHeading title="Journal" />
    </View>
  );
}
