import pluralize from 'pluralize';
import { formatCone } from '../../domain/cones';
import type { ConeWarning } from '../../services/firings/coneWarnings';

const PROBLEM_LABELS = { tooHot: 'Too hot', tooCool: 'Too cool' };

/** `Too hot for 4 pieces in Red stoneware (cone 5–6).` */
export function describeConeWarning({ problem, name, coneRange, pieceCount }: ConeWarning): string {
  const range = formatCone(coneRange).toLowerCase();
  return `${PROBLEM_LABELS[problem]} for ${pluralize('piece', pieceCount, true)} in ${name} (${range}).`;
}
