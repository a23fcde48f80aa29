import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../../components/display/ThemedText';
import { QueryView } from '../../../components/states/QueryView';
import { useShowSheet } from '../../../contexts/SheetContext';
import { calculateUnityFormula } from '../../../domain/glazeChemistry';
import { resolveMaterial, type MaterialMatches } from '../../../domain/materials/materialCatalog';
import type { RecipeFormula } from '../../../domain/recipes';
import { useMaterialMatchesQuery } from '../../../hooks/chemistry/useMaterialMatches';
import { FormulaNotice } from './FormulaNotice';
import { MaterialAnalysesSection } from './MaterialAnalysesSection';
import { MaterialMatchSheet } from './MaterialMatchSheet';
import { RatioCards } from './RatioCards';
import type { PlottedVersion } from './StullChart';
import { StullSection } from './StullSection';
import { UnityFormulaSection } from './UnityFormulaSection';

interface ChemistryVersion extends RecipeFormula {
  id: string;
  versionNumber: number;
}

interface ChemistryPanelProps {
  versions: readonly ChemistryVersion[];
  selectedVersionId: string;
}

/** The content of a recipe's Chemistry tab. It does not scroll by itself. */
export function ChemistryPanel({ versions, selectedVersionId }: ChemistryPanelProps): ReactNode {
  const matchesQuery = useMaterialMatchesQuery();
  const showSheet = useShowSheet();
  const selectedVersion = versions.find(version => version.id === selectedVersionId);

  function renderChemistry(version: ChemistryVersion, matches: MaterialMatches): ReactNode {
    const result = calculateUnityFormula(version, matches);

    function chooseAnalysis(material: string): void {
      const current = resolveMaterial(material, matches);
      void showSheet(close => (
        <MaterialMatchSheet material={material} current={current} onDone={close} />
      ));
    }

    return (
      <View className="gap-4">
        <FormulaNotice result={result} onMatch={chooseAnalysis} />
        {result.ok && (
          <>
            <RatioCards molesByOxide={result.molesByOxide} />
            <UnityFormulaSection molesByOxide={result.molesByOxide} />
            <StullSection versions={listPlottedVersions(versions, version, matches)} />
          </>
        )}
        <MaterialAnalysesSection formula={version} matches={matches} onChoose={chooseAnalysis} />
        <ThemedText variant="caption" color="textMuted">
          These figures come from typical analyses, and your own bags will differ a little. They
          can’t tell you whether a glaze is safe for food.
        </ThemedText>
      </View>
    );
  }

  return (
    <QueryView query={matchesQuery}>
      {matches => selectedVersion && renderChemistry(selectedVersion, matches)}
    </QueryView>
  );
}

/** Returns the versions that have a formula, oldest first. */
function listPlottedVersions(
  versions: readonly ChemistryVersion[],
  selectedVersion: ChemistryVersion,
  matches: MaterialMatches,
): PlottedVersion[] {
  return versions
    .flatMap((version): PlottedVersion[] => {
      const result = calculateUnityFormula(version, matches);
      if (!result.ok) return [];
      const { SiO2 = 0, Al2O3 = 0 } = result.molesByOxide;
      const { versionNumber } = version;
      return [{ versionNumber, point: [SiO2, Al2O3], isSelected: version === selectedVersion }];
    })
    .sort((first, second) => first.versionNumber - second.versionNumber);
}
