import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { ThemedText } from '../../components/display/ThemedText';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { describePieceGroup } from '../../components/pieces/describePieceGroup';
import { PiecePhoto } from '../../components/pieces/PiecePhoto';
import { StageLabel } from '../../components/pieces/StageLabel';
import { useStage } from '../../contexts/StudioSetupContext';
import { useToday } from '../../contexts/TodayContext';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import type { Excerpt } from '../../services/today/getTodayOverview';
import { countDaysSince } from '../../utils/localDate';

const CARD_WIDTH = 136;
const MAX_CARD_SCALE = 1.6;

/** The newest pieces in an active stage, as a row of cards. */
export function ActivePiecesSection({ groups }: { groups: Excerpt<PieceGroup> }): ReactNode {
  const navigation = useNavigation();
  const openBoard = (): void => navigation.navigate('Tabs', { screen: 'Board' });
  if (groups.items.length === 0) return null;

  return (
    <View>
      <SectionHeading title="In progress" action={{ label: 'Open board', onPress: openBoard }} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5"
        contentContainerClassName="items-start gap-3 px-5"
      >
        {groups.items.map(group => (
          <ActivePieceCard key={group.id} group={group} />
        ))}
        {groups.hasMore && (
          <Pressable
            role="button"
            onPress={openBoard}
            className="min-h-[130px] w-[136px] items-center justify-center gap-2 rounded-card bg-primarySubtle p-3 active:opacity-70"
          >
            <Icon icon={ArrowRight} color="primary" />
            <ThemedText variant="captionStrong" color="primary" className="text-center">
              More on the board
            </ThemedText>
          </Pressable>
        )}
      </ScrollView>
    </View>
  );
}

function ActivePieceCard({ group }: { group: PieceGroup }): ReactNode {
  const navigation = useNavigation();
  const stageName = useStage(group.stageId)?.name ?? '';
  const dayCount = Math.max(0, countDaysSince(group.stageChangedAt, useToday()));
  const duration = dayCount === 0 ? 'since today' : `for ${pluralize('day', dayCount, true)}`;
  const { fontScale } = useWindowDimensions();
  const pieceCount = group.pieceIds.length;

  return (
    <Pressable
      role="button"
      aria-label={`${group.name}, ${describePieceGroup(group)}, ${stageName} ${duration}`}
      onPress={() => navigation.navigate('PieceDetail', { pieceId: group.id })}
      className="active:opacity-70"
      style={{ width: CARD_WIDTH * Math.min(Math.max(fontScale, 1), MAX_CARD_SCALE) }}
    >
      <PiecePhoto piece={group} className="mb-2 h-[130px] rounded-card">
        {pieceCount > 1 && (
          <View className="absolute bottom-2 left-2 rounded-full bg-surface px-2.5 py-0.5">
            <ThemedText variant="captionStrong" isNumeric>
              ×{pieceCount}
            </ThemedText>
          </View>
        )}
      </PiecePhoto>
      <ThemedText variant="bodyStrong" numberOfLines={1}>
        {group.name}
      </ThemedText>
      <StageLabel stageId={group.stageId} detail={dayCount === 0 ? 'today' : `${dayCount}d`} />
    </Pressable>
  );
}
