import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { BottomBar } from '../../../components/layout/BottomBar';
import { useStages } from '../../../contexts/StudioSetupContext';
import { findNextStage } from '../../../domain/stages';
import { useIsCompact } from '../../../hooks/useIsCompact';
import type { PieceDetail } from '../../../services/pieces/getPieceDetail';
import type { PieceActions } from './usePieceActions';

interface PieceActionBarProps {
  piece: PieceDetail;
  actions: PieceActions;
}

/** A journal entry, and the piece's next step: its next stage while active, and then its sale. */
export function PieceActionBar({ piece, actions }: PieceActionBarProps): ReactNode {
  const stages = useStages();
  const isCompact = useIsCompact();

  function getNextStep(): ButtonProps | null {
    const kind = stages.find(({ id }) => id === piece.stageId)?.kind;
    if (piece.saleId !== null || kind === 'failed') return null;
    if (kind !== 'active') return { label: 'Record sale', onPress: actions.recordSale };

    const nextStage = findNextStage(stages, piece.stageId);
    if (!nextStage) return null;
    return { label: `Move to ${nextStage.name}`, onPress: () => actions.moveToStage(nextStage.id) };
  }
  const nextStep = getNextStep();
  const addEntry = { label: 'Add entry', icon: Camera, onPress: actions.addEntry };

  return (
    <BottomBar>
      <View className="flex-row items-center gap-2">
        {nextStep && isCompact ? (
          <IconButton {...addEntry} />
        ) : (
          <Button {...addEntry} variant={nextStep ? 'secondary' : 'primary'} className="grow" />
        )}
        {nextStep && <Button {...nextStep} className="shrink grow" />}
      </View>
    </BottomBar>
  );
}
