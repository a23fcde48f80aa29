import { FlashList } from '@shopify/flash-list';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { TextButton } from '../../components/controls/TextButton';
import { ColorDot } from '../../components/display/ColorDot';
import { ThemedText } from '../../components/display/ThemedText';
import { QueryView } from '../../components/states/QueryView';
import type { StageRow } from '../../database/tables/catalog';
import { useStageCardsQuery } from '../../hooks/board/useBoardQueries';
import { useThemeColors } from '../../theme/useThemeColors';
import { BoardCard } from './BoardCard';
import { useBoardContext } from './BoardContext';
import { COLUMN_PADDING } from './boardLayout';

interface BoardColumnProps {
  stage: StageRow;
  index: number;
  pieceCount: number;
  width: number;
  isNearViewport: boolean;
}

export function BoardColumn(props: BoardColumnProps): ReactNode {
  const { stage, index, pieceCount, width, isNearViewport } = props;
  const { selection } = useBoardContext();
  // Cards load when the column first comes near, and then stay, as one of them may own the drag.
  const [hasCards, setHasCards] = useState(isNearViewport);
  if (isNearViewport && !hasCards) setHasCards(true);

  return (
    <View
      testID={`board-column-${stage.name}`}
      className="overflow-hidden rounded-card bg-surfaceMuted"
      style={{ width }}
    >
      <TargetHighlight index={index} />
      <View className="min-h-11 flex-row items-center gap-2 px-4">
        <ColorDot color={stage.color} />
        <ThemedText
          variant="bodyStrong"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="flex-1"
        >
          {stage.name}
        </ThemedText>
        {selection.isActive && pieceCount > 0 ? (
          <TextButton
            label={`Select ${pieceCount}`}
            accessibilityLabel={`Select all in ${stage.name}`}
            onPress={() => selection.selectMatching({ stageId: stage.id })}
          />
        ) : (
          <ThemedText variant="caption" color="textMuted" isNumeric>
            {pieceCount}
          </ThemedText>
        )}
      </View>
      {pieceCount === 0 ? (
        <ThemedText variant="caption" color="textMuted" className="px-6 py-6 text-center">
          Nothing here yet. Hold a card and drag it in.
        </ThemedText>
      ) : (
        hasCards && <CardList stageId={stage.id} />
      )}
    </View>
  );
}

function TargetHighlight({ index }: { index: number }): ReactNode {
  const { targetIndex } = useBoardContext().drag;
  const { primary, primarySubtle } = useThemeColors();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(targetIndex.get() === index ? 1 : 0, { duration: 120 }),
  }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.highlight,
        { backgroundColor: primarySubtle, borderColor: primary },
        fadeStyle,
      ]}
    />
  );
}

const CardList = memo(function CardList({ stageId }: { stageId: string }): ReactNode {
  const cardsQuery = useStageCardsQuery(stageId);
  return (
    <QueryView query={cardsQuery}>
      {groups => (
        <FlashList
          data={groups}
          keyExtractor={group => group.id}
          renderItem={({ item }) => <BoardCard group={item} />}
          onEndReached={cardsQuery.loadNextPage}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        />
      )}
    </QueryView>
  );
});

const styles = StyleSheet.create({
  highlight: { borderRadius: 20, borderWidth: 2 },
  cards: { paddingHorizontal: COLUMN_PADDING },
});
