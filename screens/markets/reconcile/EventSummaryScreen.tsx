import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/display/Card';
import { IconTile } from '../../../components/display/IconTile';
import { ThemedText } from '../../../components/display/ThemedText';
import { BottomBar } from '../../../components/layout/BottomBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { useBackupStatusQuery } from '../../../hooks/backup/useBackupQueries';
import { useEventQuery } from '../../../hooks/markets/useEventQueries';
import type { RootScreenProps } from '../../../navigation/types';
import type { EventOverview } from '../../../services/markets/eventQueries';
import { joinDetails } from '../../../utils/text';
import { createSalesStats } from '../eventStats';
import { StatRow } from '../StatRow';
import { AmountLine } from './AmountLine';
import { CardCountCard, CashCountCard, TakingsCard } from './TillCards';

/** The result of a closed event. */
export function EventSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'EventSummary'>): ReactNode {
  const eventQuery = useEventQuery(route.params.eventId);
  const hasBackupDirectory = !!useBackupStatusQuery().data?.directoryName;
  return (
    <Screen>
      <StackHeader title="Summary" subtitle={eventQuery.data?.name} exit="close" />
      <QueryView query={eventQuery}>
        {event => (
          <>
            <ScreenBody>
              <ResultCard event={event} />
              <TakingsCard event={event} />
              <CashCountCard event={event} counted={event.countedCash}>
                <AmountLine label="Counted cash" amount={event.countedCash} isTotal />
              </CashCountCard>
              <CardCountCard event={event} counted={event.cardTotal}>
                <AmountLine label="Card total" amount={event.cardTotal} isTotal />
              </CardCountCard>
            </ScreenBody>
            <BottomBar>
              <View className="flex-row flex-wrap gap-2.5">
                <Button
                  className="grow"
                  variant="secondary"
                  label="Done"
                  onPress={() => navigation.goBack()}
                />
                <Button
                  className="grow"
                  icon={ShieldCheck}
                  label="Back up now"
                  onPress={() => navigation.navigate('Backup', { shouldStart: hasBackupDirectory })}
                />
              </View>
            </BottomBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ResultCard({ event }: { event: EventOverview }): ReactNode {
  const returnedCount = event.stockCount - event.soldCount;
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Lock} tone="success" />
        <View className="flex-1">
          <ThemedText variant="heading" role="heading">
            Event closed
          </ThemedText>
          <ThemedText variant="caption" color="textMuted">
            {joinDetails([
              pluralize('sale', event.saleCount, true),
              returnedCount > 0 && `${pluralize('piece', returnedCount, true)} returned`,
            ])}
          </ThemedText>
        </View>
      </View>
      <StatRow stats={createSalesStats(event, useMoneyFormatter())} />
    </Card>
  );
}
