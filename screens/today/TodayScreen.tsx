import type { ReactNode } from 'react';
import { BackupPrompt } from '../../components/backup/BackupPrompt';
import { DraftsSection } from '../../components/drafts/DraftsSection';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { QueryView } from '../../components/states/QueryView';
import { useTodayQuery } from '../../hooks/today/useTodayQuery';
import { ActivePiecesSection } from './ActivePiecesSection';
import { FirstStepsCard } from './FirstStepsCard';
import { LoadedKilnsSection } from './LoadedKilnsSection';
import { TodayChecks } from './TodayChecks';
import { TodayHeader } from './TodayHeader';

export function TodayScreen(): ReactNode {
  const query = useTodayQuery();
  return (
    <Screen>
      <TodayHeader />
      <QueryView query={query}>
        {overview => (
          <ScreenBody>
            <BackupPrompt />
            <TodayChecks overview={overview} />
            <LoadedKilnsSection firings={overview.loadedFirings} />
            <ActivePiecesSection groups={overview.activeGroups} />
            <DraftsSection />
            {!overview.hasPieces && <FirstStepsCard />}
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
