import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Card } from '../../components/display/Card';
import { ThemedText } from '../../components/display/ThemedText';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { QueryView } from '../../components/states/QueryView';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { useBestSellersQuery } from '../../hooks/salesHistory/useSalesHistoryQueries';
import type { BestSellerKind } from '../../services/salesHistory/bestSellers';
import type { SalesFilter } from '../../services/salesHistory/salesFilter';
import { BarRow } from './BarRow';

const KIND_OPTIONS = [
  { value: 'glazes', label: 'Glazes' },
  { value: 'clays', label: 'Clay bodies' },
] as const;

const EMPTY_MESSAGES: Record<BestSellerKind, string> = {
  glazes: 'Add glazes to your pieces to see which ones sell.',
  clays: 'Give your pieces a clay body to see which ones sell.',
};

export function BestSellersSection({ filter }: { filter: SalesFilter }): ReactNode {
  const { formatShortAmount } = useMoneyFormatter();
  const [kind, setKind] = useState<BestSellerKind>('glazes');
  const query = useBestSellersQuery(kind, filter);

  return (
    <View>
      <SectionHeading title="Best sellers" />
      <Card className="gap-3.5 p-4">
        <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
        <QueryView query={query}>
          {sellers =>
            sellers.map(seller => (
              <BarRow
                key={seller.id}
                name={seller.name}
                detail={formatShortAmount(seller.revenue)}
                valueText={`${seller.saleCount} sold`}
                value={seller.saleCount}
                maxValue={sellers[0]?.saleCount ?? 0}
              />
            ))
          }
        </QueryView>
        {query.data?.length === 0 && (
          <ThemedText color="textMuted" className="px-4 py-2 text-center">
            {EMPTY_MESSAGES[kind]}
          </ThemedText>
        )}
      </Card>
    </View>
  );
}
