import type { ReactNode } from 'react';
import { Banner } from '../../../components/display/Banner';
import type { UnityFormulaResult } from '../../../domain/glazeChemistry';

interface FormulaNoticeProps {
  result: UnityFormulaResult;
  onMatch: (material: string) => void;
}

/** Says why there is no formula, or which additions the formula leaves out. */
export function FormulaNotice({ result, onMatch }: FormulaNoticeProps): ReactNode {
  if (!result.ok && result.errorCode === 'FORMULA_NO_FLUX') {
    return (
      <Banner
        title="No unity formula"
        message="A unity formula is measured against the fluxes, such as whiting, feldspar or frit, and this recipe has none."
      />
    );
  }

  const [firstMaterial] = result.unknownMaterials;
  if (firstMaterial === undefined) return null;
  const names = result.unknownMaterials.join(', ');

  return result.ok ? (
    <Banner message={`Left out of the formula, with no analysis: ${names}.`} />
  ) : (
    <Banner
      tone="warning"
      title="Match a material to see the chemistry"
      message={`There’s no analysis for ${names}. Pick the closest material once, and every recipe will use it.`}
      action={{ label: `Match ${firstMaterial}`, onPress: () => onMatch(firstMaterial) }}
    />
  );
}
