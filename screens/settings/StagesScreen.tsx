import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { ColorDot } from '../../components/display/ColorDot';
import { ListRow } from '../../components/display/ListRow';
import { RowGroup } from '../../components/display/RowGroup';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { StackHeader } from '../../components/layout/StackHeader';
import { useShowSheet } from '../../contexts/SheetContext';
import { useStages } from '../../contexts/StudioSetupContext';
import type { StageRow } from '../../database/tables/catalog';
import { useReorderStageMutation } from '../../hooks/settings/useSettingsMutations';
import { joinDetails } from '../../utils/text';
import { StageEditorSheet } from './StageEditorSheet';
import { STAGE_KIND_LABELS } from './stageKindLabels';

export function StagesScreen(): ReactNode {
  const stages = useStages();
  const showSheet = useShowSheet();
  const reorderStage = useReorderStageMutation();

  function openEditor(stage?: StageRow): void {
    void showSheet(close => <StageEditorSheet stage={stage} onDone={close} />);
  }

  return (
    <Screen>
      <StackHeader title="Stages" subtitle="Tap to edit. New pieces start in the first." />
      <ScreenBody>
        <RowGroup>
          {stages.map((stage, index) => (
            <View key={stage.id} className="-mr-2 flex-row items-center">
              <View className="flex-1">
                <ListRow
                  title={stage.name}
                  subtitle={joinDetails([
                    STAGE_KIND_LABELS[stage.kind].label,
                    stage.firingRole && 'used by firings',
                  ])}
                  accessibilityLabel={`Edit ${stage.name}`}
                  leading={<ColorDot color={stage.color} />}
                  trailing={null}
                  onPress={() => openEditor(stage)}
                />
              </View>
              <IconButton
                icon={ChevronUp}
                label={`Move ${stage.name} earlier`}
                variant="plain"
                isDisabled={index === 0}
                onPress={() => reorderStage.mutate({ stageId: stage.id, offset: -1 })}
              />
              <IconButton
                icon={ChevronDown}
                label={`Move ${stage.name} later`}
                variant="plain"
                isDisabled={index === stages.length - 1}
                onPress={() => reorderStage.mutate({ stageId: stage.id, offset: 1 })}
              />
            </View>
          ))}
        </RowGroup>
      </ScreenBody>
      <BottomBar>
        <Button label="Add a stage" icon={Plus} onPress={openEditor} />
      </BottomBar>
    </Screen>
  );
}
