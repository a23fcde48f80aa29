import { normalizeName } from '../utils/text';
import { calculateTotal, sumPercents, type RecipeRow } from './recipes';

export type RowChangeKind = 'added' | 'removed' | 'changed' | 'unchanged';

export interface RowChange {
  material: string;
  kind: RowChangeKind;
  /** Zero if the material is absent from that version. */
  fromPercent: number;
  toPercent: number;
  percentDelta: number;
}

/**
 * One entry per material, in the order of `toRows` and then the removed ones. Names match in any
 * letter case, and a material that is listed twice counts as its sum.
 */
export function compareRows(
  fromRows: readonly RecipeRow[],
  toRows: readonly RecipeRow[],
): RowChange[] {
  const materialsByKey = new Map<string, string>();
  for (const { material } of [...toRows, ...fromRows]) {
    const key = normalizeName(material);
    if (!materialsByKey.has(key)) materialsByKey.set(key, material);
  }

  return [...materialsByKey].map(([key, material]) => {
    const isSameMaterial = (row: RecipeRow): boolean => normalizeName(row.material) === key;
    const fromPercent = calculateTotal(fromRows.filter(isSameMaterial));
    const toPercent = calculateTotal(toRows.filter(isSameMaterial));
    const percentDelta = sumPercents([toPercent, -fromPercent]);
    return {
      material,
      kind: classifyChange(fromPercent, toPercent),
      fromPercent,
      toPercent,
      percentDelta,
    };
  });
}

function classifyChange(fromPercent: number, toPercent: number): RowChangeKind {
  if (fromPercent === 0) return 'added';
  if (toPercent === 0) return 'removed';
  return fromPercent === toPercent ? 'unchanged' : 'changed';
}
