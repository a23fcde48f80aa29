import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { EmptyState } from '../../components/states/EmptyState';
import { TodayHeader } from './TodayHeader';

export function TodayScreen(): ReactNode {
  return (
    <Screen>
      <TodayHeader />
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
