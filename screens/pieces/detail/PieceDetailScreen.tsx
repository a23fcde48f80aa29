import type { ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { usePieceDetailQuery } from '../../../hooks/pieces/usePieceDetailQuery';
import type { RootScreenProps } from '../../../navigation/types';
import { PieceDetailView } from './PieceDetailView';

export function PieceDetailScreen({ route }: RootScreenProps<'PieceDetail'>): ReactNode {
  const query = usePieceDetailQuery(route.params.pieceId);
  const isLoaded = query.data !== undefined && query.error === null;
  return (
    <Screen isUnderStatusBar={isLoaded}>
      {!isLoaded && <StackHeader title="Piece" />}
      <QueryView query={query}>
        {piece => <PieceDetailView key={piece.id} piece={piece} />}
      </QueryView>
    </Screen>
  );
}
