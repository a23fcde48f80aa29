import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/display/Banner';
import { RowGroup } from '../../../components/display/RowGroup';
import { ValueRow } from '../../../components/display/ValueRow';
import { Screen } from '../../../components/layout/Screen';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { StackHeader } from '../../../components/layout/StackHeader';
import { PAYMENT_METHOD_DISPLAY } from '../../../components/sales/paymentMethods';
import { QueryView } from '../../../components/states/QueryView';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { useDateFormatter } from '../../../contexts/TodayContext';
import { useSaleQuery } from '../../../hooks/markets/useSaleQueries';
import type { RootScreenProps } from '../../../navigation/types';
import { SaleForm } from './SaleForm';
import { SoldPieceCard } from './SoldPieceCard';

export function SaleEditorScreen({ navigation, route }: RootScreenProps<'SaleEditor'>): ReactNode {
  const saleQuery = useSaleQuery(route.params.saleId);
  const { formatAmount } = useMoneyFormatter();
  const { formatLongDate } = useDateFormatter();

  return (
    <Screen>
      <StackHeader title="Sale" subtitle={saleQuery.data?.eventName ?? undefined} exit="close" />
      <QueryView query={saleQuery} keepsDataOnError>
        {sale =>
          sale.eventStatus === 'closed' ? (
            <ScreenBody>
              <SoldPieceCard sale={sale} />
              <RowGroup>
                <ValueRow label="Description" value={sale.description} />
                <ValueRow label="Price" value={formatAmount(sale.price)} />
                <ValueRow label="Paid by" value={PAYMENT_METHOD_DISPLAY[sale.method].label} />
                <ValueRow label="Date" value={formatLongDate(sale.localDate)} />
              </RowGroup>
              <Banner
                tone="neutral"
                icon={Lock}
                message="This sale’s event is closed. Reopen it to change or delete the sale."
                action={{
                  label: 'Go to the event',
                  onPress: () =>
                    sale.eventId && navigation.popTo('EventDetail', { eventId: sale.eventId }),
                }}
              />
            </ScreenBody>
          ) : (
            <SaleForm sale={sale} onDone={() => navigation.goBack()} />
          )
        }
      </QueryView>
    </Screen>
  );
}
