import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyState } from '../../components/states/EmptyState';

export function GlazeLabScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader eyebrow="" title="Glaze Lab" />
      <ScreenBody>
        <EmptyState
          illustration="glazeJars"
          title="No glazes yet"
          message="Keep your recipes and their tests together."
        />
      </ScreenBody>
    </Screen>
  );
}
