import type { ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { PickerSheet } from '../../../components/sheets/PickerSheet';
import { listAnalysesBySimilarity } from '../../../domain/materials/listAnalysesBySimilarity';
import type { MaterialAnalysis } from '../../../domain/materials/materialAnalysis';
import { resolveMaterial, type ResolvedMaterial } from '../../../domain/materials/materialCatalog';
import { useSetMaterialMatchMutation } from '../../../hooks/chemistry/useMaterialMatches';
import { joinDetails } from '../../../utils/text';
import { formatOxide } from './chemistryLabels';
import { useFormatFixed } from './useFormatFixed';

const SHOWN_OXIDE_COUNT = 4;

interface MaterialMatchSheetProps {
  material: string;
  /** Undefined for an unknown material. */
  current: ResolvedMaterial | undefined;
  onDone: () => void;
}

/** Saves the analysis to use for `material`. It stays open if the save fails. */
export function MaterialMatchSheet({
  material,
  current,
  onDone,
}: MaterialMatchSheetProps): ReactNode {
  const setMatch = useSetMaterialMatchMutation();
  const formatFixed = useFormatFixed();
  const builtInName = resolveMaterial(material)?.analysis.name;

  function saveMatch(analysisName: string | null): void {
    setMatch.mutate({ material, analysisName }, { onSuccess: () => onDone() });
  }

  function describeAnalysis({ percentByOxide }: MaterialAnalysis): string {
    return joinDetails(
      Object.entries(percentByOxide)
        .sort(([, first], [, second]) => second - first)
        .slice(0, SHOWN_OXIDE_COUNT)
        .map(([oxide, percent]) => `${formatOxide(oxide)}\u00a0${formatFixed(percent, 0)}%`),
    );
  }

  return (
    <PickerSheet
      title={`Match ${material}`}
      subtitle="Your choice applies to every recipe"
      options={listAnalysesBySimilarity(material, current?.analysis).map(analysis => ({
        value: analysis.name,
        label: analysis.name,
        detail: describeAnalysis(analysis),
      }))}
      selectedValue={current?.analysis.name}
      onSelect={saveMatch}
      footer={
        current?.source === 'matched' && (
          <Button
            variant="secondary"
            label={builtInName ? `Reset to ${builtInName}` : 'Remove my match'}
            onPress={() => saveMatch(null)}
          />
        )
      }
    />
  );
}
