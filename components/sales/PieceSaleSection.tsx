import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../contexts/TodayContext';
import { usePieceSaleStateQuery } from '../../hooks/markets/useSaleQueries';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { RowGroup } from '../display/RowGroup';
import { SectionHeading } from '../layout/SectionHeading';
import { describeEvent } from './describeEvent';
import { SaleRow } from './SaleRow';
import { useEditSale } from './useEditSale';

/** A piece's sale, or the event at which it is stock. Renders nothing if it has neither. */
export function PieceSaleSection({ pieceId }: { pieceId: string }): ReactNode {
  const navigation = useNavigation();
  const editSale = useEditSale();
  const dateFormatter = useDateFormatter();
  const { sale, pendingEvent } = usePieceSaleStateQuery(pieceId).data ?? {};
  if (!sale && !pendingEvent) return null;

  return (
    <View className="gap-1">
      <SectionHeading title={sale ? 'Sale' : 'In stock for'} />
      <RowGroup>
        {sale && <SaleRow sale={sale} showsEvent onPress={() => editSale(sale.id)} />}
        {pendingEvent && (
          <ListRow
            title={pendingEvent.name}
            subtitle={describeEvent(pendingEvent, dateFormatter)}
            leading={<IconTile icon={Store} />}
            onPress={() => navigation.navigate('EventDetail', { eventId: pendingEvent.id })}
          />
        )}
      </RowGroup>
    </View>
  );
}
