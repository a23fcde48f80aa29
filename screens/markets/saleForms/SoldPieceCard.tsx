import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/display/ListRow';
import { Photo } from '../../../components/display/Photo';
import { RowGroup } from '../../../components/display/RowGroup';
import { formatSerialNumber } from '../../../domain/serialNumbers';
import type { SaleSummary } from '../../../services/sales/saleQueries';

/** Links a sale to its piece. Renders nothing for a custom item or a deleted piece. */
export function SoldPieceCard({ sale }: { sale: SaleSummary }): ReactNode {
  const navigation = useNavigation();
  const { pieceId, serialNumber, coverFileName } = sale;
  if (pieceId === null || serialNumber === null) return null;
  return (
    <RowGroup>
      <ListRow
        title={formatSerialNumber(serialNumber)}
        subtitle="View piece"
        leading={<Photo fileName={coverFileName} className="h-16 w-16 rounded-2xl" />}
        onPress={() => navigation.navigate('PieceDetail', { pieceId })}
      />
    </RowGroup>
  );
}
