import pluralize from 'pluralize';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ErrorBanner } from '../../../components/display/ErrorBanner';
import { GroupedList } from '../../../components/display/GroupedList';
import { ThemedText } from '../../../components/display/ThemedText';
import { BottomBar } from '../../../components/layout/BottomBar';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useShowSheet } from '../../../contexts/SheetContext';
import { useStages } from '../../../contexts/StudioSetupContext';
import { useShowToast } from '../../../contexts/ToastContext';
import {
  countOutcomes,
  findPassedStage,
  splitGroupsByResult,
  type PieceResult,
  type ResultsByPieceId,
} from '../../../domain/firings';
import {
  useUndoUnloadMutation,
  useUnloadFiringMutation,
} from '../../../hooks/firings/useFiringMutations';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { FiringDetail } from '../../../services/firings/firingDetail';
import type { Unload } from '../../../services/firings/unloadFiring';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import { LoadRow } from '../LoadRow';
import { OutcomeTotals } from '../OutcomeTotals';
import { ResultSheet } from './ResultSheet';

interface UnloadFormProps {
  detail: FiringDetail;
  onUnloaded: () => void;
}

/** Every piece starts as passed, and the user marks the exceptions. */
export function UnloadForm({ detail, onUnloaded }: UnloadFormProps): ReactNode {
  const { firing } = detail;
  const { haptics } = usePlatform();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const passedStage = findPassedStage(useStages(), firing.type);
  const unloadFiring = useUnloadFiringMutation();
  const undoUnload = useUndoUnloadMutation();
  const [results, setResults] = useState<ResultsByPieceId>({});
  const groups = splitGroupsByResult(detail.groups, results);
  const counts = countOutcomes(groups);
  const disableGuard = useUnsavedChangesGuard(counts.failed + counts.refire > 0);

  async function askResult(group: PieceGroup & PieceResult): Promise<void> {
    const changes = await showSheet<ResultsByPieceId>(close => (
      <ResultSheet group={group} onSelect={close} />
    ));
    if (changes) setResults(current => ({ ...current, ...changes }));
  }

  function finishUnload(unload: Unload): void {
    haptics.playEffect('success');
    showToast({
      message:
        counts.failed === 0
          ? 'Kiln unloaded'
          : `Kiln unloaded, ${pluralize('piece', counts.failed, true)} lost`,
      action: { label: 'Undo', onPress: () => undoUnload.mutate(unload) },
    });
    disableGuard();
    onUnloaded();
  }

  return (
    <>
      <GroupedList
        items={groups}
        header={
          <View className="gap-3 pb-3 pt-1">
            <OutcomeTotals counts={counts} />
            <ThemedText variant="caption" color="textMuted">
              Tap any that didn’t come out well.{' '}
              {passedStage ? `The rest move to ${passedStage.name}.` : 'The rest keep their stage.'}
            </ThemedText>
          </View>
        }
        renderRow={group => (
          <LoadRow group={group} showsOutcome onPress={() => void askResult(group)} />
        )}
      />
      <BottomBar>
        <ErrorBanner error={unloadFiring.error} />
        <Button
          label={`Unload ${pluralize('piece', firing.pieceCount, true)}`}
          isBusy={unloadFiring.isPending || unloadFiring.isSuccess}
          onPress={() =>
            unloadFiring.mutate({ firingId: firing.id, results }, { onSuccess: finishUnload })
          }
        />
      </BottomBar>
    </>
  );
}
