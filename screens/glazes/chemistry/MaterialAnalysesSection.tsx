import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/display/ListRow';
import { RowGroup } from '../../../components/display/RowGroup';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import {
  resolveMaterial,
  type MaterialMatches,
  type ResolvedMaterial,
} from '../../../domain/materials/materialCatalog';
import type { RecipeFormula } from '../../../domain/recipes';

const SOURCE_PREFIXES: Record<ResolvedMaterial['source'], string> = {
  named: 'Analysis:',
  assumed: 'Assumed:',
  matched: 'Your match:',
};

interface MaterialAnalysesSectionProps {
  formula: RecipeFormula;
  matches: MaterialMatches;
  onChoose: (material: string) => void;
}

/** Shows which analysis each material used. A row opens the choice of another. */
export function MaterialAnalysesSection(props: MaterialAnalysesSectionProps): ReactNode {
  const { formula, matches, onChoose } = props;
  const baseMaterials = formula.ingredients.map(row => row.material);
  const materials = new Set([...baseMaterials, ...formula.additions.map(row => row.material)]);

  function renderRow(material: string): ReactNode {
    const resolved = resolveMaterial(material, matches);
    const needsMatch = !resolved && baseMaterials.includes(material);
    const unknownText = needsMatch ? 'Needs a match' : 'No analysis, so left out';
    return (
      <ListRow
        key={material}
        title={material}
        subtitle={
          resolved ? `${SOURCE_PREFIXES[resolved.source]} ${resolved.analysis.name}` : unknownText
        }
        subtitleColor={needsMatch ? 'warning' : 'textMuted'}
        onPress={() => onChoose(material)}
      />
    );
  }

  return (
    <View>
      <SectionHeading title="Analyses used" />
      <RowGroup>{[...materials].map(renderRow)}</RowGroup>
    </View>
  );
}
