import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyState } from '../../components/states/EmptyState';

export function TodayScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader eyebrow="" title="Studio Today" />
      <ScreenBody>
        <EmptyState
          illustration="pots"
          title="No checks planned"
          message="Plan a check and it shows here when it’s time to trim, turn or unload."
        />
      </ScreenBody>
    </Screen>
  );
}
