import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyState } from '../../components/states/EmptyState';

export function PiecesScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader eyebrow="" title="Pieces" />
      <ScreenBody>
        <EmptyState
          illustration="crate"
          title="No pieces yet"
          message="A photo and a name are enough."
        />
      </ScreenBody>
    </Screen>
  );
}
