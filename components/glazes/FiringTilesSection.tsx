import type { ReactNode } from 'react';
import { TilesSection } from './TilesSection';

export function FiringTilesSection({ firingId }: { firingId: string }): ReactNode {
  return <TilesSection owner={{ firingId }} emptyMessage="No test tiles in this firing." />;
}
