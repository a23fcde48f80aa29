import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Card } from '../../../components/display/Card';
import { SearchField } from '../../../components/fields/SearchField';
import { useEditSale } from '../../../components/sales/useEditSale';
import { EmptyView } from '../../../components/states/EmptyView';
import { QueryView } from '../../../components/states/QueryView';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import type { Basket } from '../../../domain/basket';
import { useSavedBasketQuery } from '../../../hooks/markets/useOpenBasket';
import { useEventSalesQuery } from '../../../hooks/markets/useSaleQueries';
import { useSellableGroupsQuery } from '../../../hooks/markets/useStockQueries';
import { useIsCompact } from '../../../hooks/useIsCompact';
import type { EventOverview } from '../../../services/markets/eventQueries';
import type { SellableGroups } from '../../../services/markets/stockQueries';
import type { SaleSummary } from '../../../services/sales/saleQueries';
import { createSection, EntryList, type ListEntry } from '../EntryList';
import { createSalesStats } from '../eventStats';
import { StatRow } from '../StatRow';
import { CheckoutBar } from './CheckoutBar';
import { createSaleEntries } from './createSaleEntries';
import { useCheckout } from './useCheckout';
import { useCreateTileEntries } from './useCreateTileEntries';

/** The Sales tab of an event that is not closed. */
export function SalesTab({ event }: { event: EventOverview }): ReactNode {
  const basketQuery = useSavedBasketQuery(event.id);
  const salesQuery = useEventSalesQuery(event.id);
  return (
    <QueryView query={basketQuery} skeleton="grid" keepsDataOnError>
      {savedBasket => (
        <QueryView query={salesQuery} skeleton="grid">
          {sales => <SellingView event={event} savedBasket={savedBasket} sales={sales} />}
        </QueryView>
      )}
    </QueryView>
  );
}

interface SellingViewProps {
  event: EventOverview;
  savedBasket: Basket;
  sales: SaleSummary[];
}

function SellingView({ event, savedBasket, sales }: SellingViewProps): ReactNode {
  const navigation = useNavigation();
  const editSale = useEditSale();
  const stats = createSalesStats(event, useMoneyFormatter());
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const [searchText, setSearchText] = useState('');
  const groupsQuery = useSellableGroupsQuery(event.id, searchText);
  const checkout = useCheckout(event.id, savedBasket, () => setSearchText(''));
  const createTileEntries = useCreateTileEntries(checkout);
  const addCustomItem = (): void => void checkout.addCustomItem();
  const isSearching = searchText.trim() !== '';

  function openSale(saleId: string): void {
    checkout.forgetLastSale();
    editSale(saleId);
  }

  function renderList({ stock, others }: SellableGroups): ReactNode {
    const tileEntries = [
      ...createTileEntries(stock),
      ...createSection('Not in this stock', createTileEntries(others)),
    ];
    const saleEntries = isSearching ? [] : createSaleEntries(sales, openSale);
    const scrollToSales = (): void =>
      void listRef.current?.scrollToIndex({ index: tileEntries.length, animated: true });

    const header = (
      <View className="gap-3 pb-3">
        <Pressable
          role="button"
          aria-label={stats.map(({ label, value }) => `${label} ${value}`).join(', ')}
          accessibilityHint="Goes to the list of sales"
          disabled={saleEntries.length === 0}
          onPress={scrollToSales}
          className="active:opacity-70"
        >
          <Card className="p-4">
            <StatRow stats={stats} linkedLabel={saleEntries.length > 0 ? 'Sales' : undefined} />
          </Card>
        </Pressable>
        <View className="flex-row items-center gap-2">
          <SearchField
            className="flex-1"
            placeholder="Name or number"
            value={searchText}
            onChangeText={setSearchText}
          />
          <CustomItemButton onPress={addCustomItem} />
        </View>
        {tileEntries.length === 0 &&
          (isSearching ? <NoMatches onAddCustomItem={addCustomItem} /> : <NoStock event={event} />)}
      </View>
    );
    return (
      <EntryList
        ref={listRef}
        hasBottomBar
        entries={[...tileEntries, ...saleEntries]}
        ListHeaderComponent={header}
      />
    );
  }

  return (
    <>
      <View className="flex-1">
        <QueryView query={groupsQuery} skeleton="grid">
          {renderList}
        </QueryView>
      </View>
      <CheckoutBar
        checkout={checkout}
        onReconcile={() => {
          checkout.forgetLastSale();
          navigation.navigate('Reconcile', { eventId: event.id });
        }}
      />
    </>
  );
}

function CustomItemButton({ onPress }: { onPress: () => void }): ReactNode {
  const props = { icon: Plus, label: 'Custom', onPress };
  return useIsCompact() ? <IconButton {...props} /> : <Button variant="secondary" {...props} />;
}

function NoMatches({ onAddCustomItem }: { onAddCustomItem: () => void }): ReactNode {
  return (
    <EmptyView
      title="No pieces match"
      message="Check the name or number. Only finished, unsold pieces are listed."
      action={{ label: 'Sell a custom item', variant: 'secondary', onPress: onAddCustomItem }}
    />
  );
}

function NoStock({ event }: { event: EventOverview }): ReactNode {
  const navigation = useNavigation();
  const isSoldOut = event.stockCount > 0;
  const isUnused = !isSoldOut && event.saleCount === 0;
  return (
    <EmptyView
      illustration={isUnused ? 'stall' : undefined}
      title={isSoldOut ? 'Nothing left on the table' : 'Nothing on the table yet'}
      message="Add pieces to the stock, or search for any finished piece."
      action={{
        label: 'Add pieces',
        icon: Plus,
        variant: isUnused ? 'primary' : 'secondary',
        onPress: () => navigation.navigate('AddStock', { eventId: event.id }),
      }}
    />
  );
}
