import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { ThemedText } from '../../../components/display/ThemedText';
import { describePieceGroup } from '../../../components/pieces/describePieceGroup';
import { PiecePhoto } from '../../../components/pieces/PiecePhoto';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';

interface SellingTileProps {
  group: PieceGroup;
  /** How many of the group's pieces are in the basket. */
  basketCount: number;
  onAdd: () => void;
  onRemove: () => void;
}

/** A press toggles a single piece, and adds one more of a batch. */
export function SellingTile({ group, basketCount, onAdd, onRemove }: SellingTileProps): ReactNode {
  const { formatShortAmount } = useMoneyFormatter();
  const isLargeText = useIsLargeText();
  const priceText = group.price === null ? 'No price' : formatShortAmount(group.price);
  const isBatch = group.pieceIds.length > 1;
  const isInBasket = basketCount > 0;
  const label = `${group.name}, ${priceText}, ${describePieceGroup(group)}`;

  return (
    <View>
      <Pressable
        role="button"
        aria-label={isInBasket ? `${label}, ${basketCount} in the basket` : label}
        onPress={isInBasket && !isBatch ? onRemove : onAdd}
        className="active:opacity-70"
      >
        <PiecePhoto piece={group} className="mb-1.5 aspect-[10/9] w-full rounded-2xl">
          <View className="absolute bottom-0 right-0 rounded-tl-xl bg-background pb-1 pl-2 pr-2.5 pt-0.5">
            <ThemedText variant="overline" color="textMuted" maxFontSizeMultiplier={1.5}>
              {isBatch ? `${group.pieceIds.length - basketCount} left` : describePieceGroup(group)}
            </ThemedText>
          </View>
          {isInBasket && (
            <View className="absolute inset-0 items-end rounded-2xl border-[3px] border-primary p-1">
              <View className="min-h-[26px] min-w-[26px] items-center justify-center rounded-full bg-primary px-1">
                {isBatch ? (
                  <ThemedText variant="captionStrong" color="onPrimary" isNumeric>
                    {basketCount}
                  </ThemedText>
                ) : (
                  <Icon icon={Check} color="onPrimary" size={16} />
                )}
              </View>
            </View>
          )}
        </PiecePhoto>
        <ThemedText variant="caption" numberOfLines={isLargeText ? 2 : 1}>
          {group.name}
        </ThemedText>
        <ThemedText
          variant="bodyStrong"
          color={group.price === null ? 'warning' : 'text'}
          isNumeric
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {priceText}
        </ThemedText>
      </Pressable>
      {isBatch && isInBasket && (
        <Pressable
          role="button"
          aria-label={`One fewer ${group.name}`}
          onPress={onRemove}
          className="absolute left-0 top-0 h-11 w-11 p-[7px] active:opacity-70"
        >
          <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-surface">
            <Icon icon={Minus} size={16} />
          </View>
        </Pressable>
      )}
    </View>
  );
}
