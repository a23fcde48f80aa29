import type { ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { useUnclosedEventsQuery } from '../../../hooks/markets/useEventQueries';
import { usePieceMarketStatesQuery } from '../../../hooks/markets/useSaleQueries';
import type { RootScreenProps } from '../../../navigation/types';
import { RecordSaleForm } from './RecordSaleForm';

export function RecordSaleScreen({ navigation, route }: RootScreenProps<'RecordSale'>): ReactNode {
  const piecesQuery = usePieceMarketStatesQuery(route.params.pieceIds);
  const eventsQuery = useUnclosedEventsQuery();
  return (
    <Screen>
      <StackHeader title="Record sale" exit="close" />
      <QueryView query={piecesQuery} keepsDataOnError>
        {pieces => (
          <QueryView query={eventsQuery} keepsDataOnError>
            {events => (
              <RecordSaleForm
                pieces={pieces}
                events={events}
                initialEventId={route.params.eventId}
                onRecorded={() => navigation.goBack()}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
