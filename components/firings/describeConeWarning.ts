import pluralize from 'pluralize';
import { formatCone } from '../../domain/cones';
import type { ConeWarning } from '../../services/firings/coneWarnings';

const PROBLEM_LABELS = { tooHot: 'Too hot', tooCool: 'Too cool' };

/** `Too hot for Red stoneware (cone 5–6): 4 pieces.` */
export function describeConeWarning({ problem, name, coneRange, pieceCount }: ConeWarning): string {
  const range = formatCone(coneRange).toLowerCase();
  return `${PROBLEM_LABELS[problem]} for ${name} (${range}): ${pluralize('piece', pieceCount, true)}.`;
}
