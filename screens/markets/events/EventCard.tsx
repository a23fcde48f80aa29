import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '../../../components/display/Card';
import { Photo } from '../../../components/display/Photo';
import { ThemedText } from '../../../components/display/ThemedText';
import { describeEvent } from '../../../components/sales/describeEvent';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { useDateFormatter } from '../../../contexts/TodayContext';
import type { MarketEventRow } from '../../../database/tables/markets';
import { useEventQuery } from '../../../hooks/markets/useEventQueries';
import { useStockCoversQuery } from '../../../hooks/markets/useStockQueries';
import { createSalesStats, createStockStats } from '../eventStats';
import { StatRow } from '../StatRow';
import { DateTile } from './DateTile';
import { EventStatusBadge } from './EventStatusBadge';

interface EventCardProps {
  event: MarketEventRow;
  onPress: () => void;
}

/** A planned event with its stock, or an open one with its sales. */
export function EventCard({ event, onPress }: EventCardProps): ReactNode {
  const money = useMoneyFormatter();
  const overview = useEventQuery(event.id).data;
  const coverFileNames = useStockCoversQuery(event.id).data ?? [];
  const description = describeEvent(event, useDateFormatter());
  const createStats = event.status === 'open' ? createSalesStats : createStockStats;
  const isEmpty = overview?.stockCount === 0 && overview.saleCount === 0;

  return (
    <Pressable
      role="button"
      aria-label={`${event.name}, ${description}, ${event.status}`}
      onPress={onPress}
      className="pb-3 active:opacity-70"
    >
      <Card className="gap-3.5 p-4">
        <View className="flex-row items-center gap-3">
          <DateTile date={event.date} tone="primary" />
          <View className="flex-1">
            <ThemedText variant="heading" numberOfLines={2}>
              {event.name}
            </ThemedText>
            <ThemedText variant="caption" color="textMuted" numberOfLines={2}>
              {description}
            </ThemedText>
          </View>
          <EventStatusBadge status={event.status} />
        </View>
        {coverFileNames.length > 0 && (
          <View className="-mx-1 flex-row">
            {coverFileNames.map(fileName => (
              <View key={fileName} className="w-1/5 px-1">
                <Photo fileName={fileName} className="aspect-square w-full rounded-xl" />
              </View>
            ))}
          </View>
        )}
        {isEmpty ? (
          <ThemedText variant="captionStrong" color="primary">
            Choose the pieces to take
          </ThemedText>
        ) : (
          overview && <StatRow stats={createStats(overview, money)} />
        )}
      </Card>
    </Pressable>
  );
}
