import type { ReactNode } from 'react';
import { Card } from '../../../components/display/Card';
import { useEditSale } from '../../../components/sales/useEditSale';
import { EmptyView } from '../../../components/states/EmptyView';
import { QueryView } from '../../../components/states/QueryView';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { useEventSalesQuery } from '../../../hooks/markets/useSaleQueries';
import type { EventOverview } from '../../../services/markets/eventQueries';
import { EntryList } from '../EntryList';
import { createSalesStats } from '../eventStats';
import { StatRow } from '../StatRow';
import { createSaleEntries } from './createSaleEntries';

export function ClosedSalesTab({ event }: { event: EventOverview }): ReactNode {
  const money = useMoneyFormatter();
  const editSale = useEditSale();
  return (
    <QueryView query={useEventSalesQuery(event.id)}>
      {sales => (
        <EntryList
          hasBottomBar
          entries={createSaleEntries(sales, editSale)}
          ListHeaderComponent={
            <Card className="p-4">
              <StatRow stats={createSalesStats(event, money)} />
            </Card>
          }
          ListEmptyComponent={
            <EmptyView
              illustration="stall"
              title="No sales recorded"
              message="Reopen the event to add one you forgot."
            />
          }
        />
      )}
    </QueryView>
  );
}
