import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyState } from '../../components/states/EmptyState';

export function BoardScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader eyebrow="" title="Work Board" />
      <ScreenBody>
        <EmptyState
          illustration="kiln"
          title="Nothing on the board"
          message="Pieces show here, stage by stage."
        />
      </ScreenBody>
    </Screen>
  );
}
