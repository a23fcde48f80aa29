import type { ReactNode } from 'react';
import { useStages } from '../../contexts/StudioSetupContext';
import { ColorDot } from '../display/ColorDot';
import { PickerSheet } from '../sheets/PickerSheet';

interface StageSheetProps {
  title: string;
  subtitle?: string;
  selectedStageId?: string;
  onSelect: (stageId: string) => void;
}

export function StageSheet({ selectedStageId, ...props }: StageSheetProps): ReactNode {
  const options = useStages().map(stage => ({
    value: stage.id,
    label: stage.name,
    leading: <ColorDot color={stage.color} />,
  }));
  return <PickerSheet {...props} options={options} selectedValue={selectedStageId} />;
}
