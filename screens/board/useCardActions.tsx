import { useNavigation } from '@react-navigation/native';
import Amphora from 'lucide-react-native/icons/amphora';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Banknote from 'lucide-react-native/icons/banknote';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { describePieceGroup } from '../../components/pieces/describePieceGroup';
import { StageSheet } from '../../components/pieces/StageSheet';
import { useMovePieces } from '../../components/pieces/useMovePieces';
import { usePickFromGroup } from '../../components/pieces/usePickFromGroup';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useShowSheet } from '../../contexts/SheetContext';
import { useStages } from '../../contexts/StudioSetupContext';
import type { StageRow } from '../../database/tables/catalog';
import { findNextStage } from '../../domain/stages';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import { joinDetails } from '../../utils/text';
import { BatchPiecesSheet } from './BatchPiecesSheet';

export interface CardActions {
  moveGroup: (group: PieceGroup, stage: StageRow) => Promise<void>;
  chooseStage: (group: PieceGroup) => Promise<void>;
  /** Opens a single piece, or lists the pieces of a batch. */
  openGroup: (group: PieceGroup) => Promise<void>;
  showMenu: (group: PieceGroup) => Promise<void>;
}

export function useCardActions(): CardActions {
  const navigation = useNavigation();
  const stages = useStages();
  const showSheet = useShowSheet();
  const { moveToStage } = useMovePieces();
  const pickFromGroup = usePickFromGroup();

  async function moveGroup(group: PieceGroup, stage: StageRow): Promise<void> {
    const pieceIds = await pickFromGroup(group, 'Move', `Move ${group.name} to ${stage.name}`);
    if (pieceIds) await moveToStage(pieceIds, stage.id);
  }

  async function sellGroup(group: PieceGroup): Promise<void> {
    const pieceIds = await pickFromGroup(group, 'Sell', `Sell ${group.name}`);
    if (pieceIds) navigation.navigate('RecordSale', { pieceIds });
  }

  async function chooseStage(group: PieceGroup): Promise<void> {
    const stageId = await showSheet<string>(close => (
      <StageSheet
        title="Move to…"
        subtitle={joinDetails([group.name, describePieceGroup(group)])}
        selectedStageId={group.stageId}
        onSelect={close}
      />
    ));
    const stage = stages.find(({ id }) => id === stageId);
    if (stage && stage.id !== group.stageId) await moveGroup(group, stage);
  }

  async function openGroup(group: PieceGroup): Promise<void> {
    const pieceId =
      group.pieceIds.length === 1
        ? group.id
        : await showSheet<string>(close => <BatchPiecesSheet group={group} onSelect={close} />);
    if (pieceId !== undefined) navigation.navigate('PieceDetail', { pieceId });
  }

  async function showMenu(group: PieceGroup): Promise<void> {
    const kind = stages.find(({ id }) => id === group.stageId)?.kind;
    const nextStage = findNextStage(stages, group.stageId);
    await showSheet(() => (
      <MenuSheet
        title={group.name}
        subtitle={describePieceGroup(group)}
        items={[
          nextStage !== undefined && {
            label: `Move to ${nextStage.name}`,
            icon: ArrowRight,
            onPress: () => void moveGroup(group, nextStage),
          },
          kind === 'finished' && {
            label: 'Record sale',
            icon: Banknote,
            onPress: () => void sellGroup(group),
          },
          { label: 'Move to…', icon: SquareKanban, onPress: () => void chooseStage(group) },
          {
            label: group.pieceIds.length === 1 ? 'Open piece' : 'See each piece',
            icon: Amphora,
            onPress: () => void openGroup(group),
          },
        ]}
      />
    ));
  }

  return { moveGroup, chooseStage, openGroup, showMenu };
}
