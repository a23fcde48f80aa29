import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { CheckMark } from '../../../components/display/CheckMark';
import { ListRow } from '../../../components/display/ListRow';
import { describePieceGroup } from '../../../components/pieces/describePieceGroup';
import { PiecePhoto } from '../../../components/pieces/PiecePhoto';
import { useMoneyFormatter, useStage } from '../../../contexts/StudioSetupContext';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import { joinDetails } from '../../../utils/text';
import { describePrice } from '../describePrice';

interface PendingStockRowProps {
  group: PieceGroup;
  packedCount: number;
  onChangePacked: (isPacked: boolean) => void;
  onShowMenu: () => void;
}

/** A press ticks the whole group as packed. */
export function PendingStockRow(props: PendingStockRowProps): ReactNode {
  const { group, packedCount, onChangePacked, onShowMenu } = props;
  const isPacked = packedCount === group.pieceIds.length;
  const subtitle = joinDetails([
    describePieceGroup(group),
    describePrice(group, useMoneyFormatter()),
    packedCount > 0 && !isPacked && `${packedCount} packed`,
  ]);

  return (
    <View className="-mr-3 flex-row items-center">
      <View className="flex-1">
        <ListRow
          role="checkbox"
          isChecked={isPacked}
          title={group.name}
          subtitle={subtitle}
          subtitleColor={group.price === null ? 'warning' : undefined}
          accessibilityLabel={`Packed: ${group.name}, ${subtitle}`}
          leading={<PiecePhoto piece={group} />}
          trailing={<CheckMark isChecked={isPacked} tone="success" />}
          onPress={() => onChangePacked(!isPacked)}
        />
      </View>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${group.name}`}
        variant="plain"
        onPress={onShowMenu}
      />
    </View>
  );
}

interface SettledStockRowProps {
  group: PieceGroup;
  /** Names the stage of a returned piece that is no longer finished. */
  showsStage?: boolean;
}

/** Stock that has been sold or returned. A press opens the first piece. */
export function SettledStockRow({ group, showsStage }: SettledStockRowProps): ReactNode {
  const navigation = useNavigation();
  const stage = useStage(group.stageId);
  return (
    <ListRow
      title={group.name}
      subtitle={joinDetails([
        describePieceGroup(group),
        showsStage && stage?.kind !== 'finished' && stage?.name,
      ])}
      leading={<PiecePhoto piece={group} />}
      onPress={() => navigation.navigate('PieceDetail', { pieceId: group.id })}
    />
  );
}
