import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyState } from '../../components/states/EmptyState';

export function MarketsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader eyebrow="" title="Markets" />
      <ScreenBody>
        <EmptyState
          illustration="stall"
          title="No markets planned"
          message="Plan an event, then pack for it."
        />
      </ScreenBody>
    </Screen>
  );
}
