import { formatCone, parseConeRange } from './cones';

export const FIRING_TYPES = ['bisque', 'glaze', 'other'] as const;
export type FiringType = (typeof FIRING_TYPES)[number];

export const FIRING_OUTCOMES = ['passed', 'refire', 'failed'] as const;
export type FiringOutcome = (typeof FIRING_OUTCOMES)[number];

const FIRING_NAMES: Record<FiringType, string> = {
  bisque: 'Bisque firing',
  glaze: 'Glaze firing',
  other: 'Firing',
};

/** `Glaze firing, cone 10`. */
export function describeFiring({ type, cone }: { type: FiringType; cone: string }): string {
  const coneText = parseConeRange(cone) ? formatCone(cone).toLowerCase() : cone;
  return coneText === '' ? FIRING_NAMES[type] : `${FIRING_NAMES[type]}, ${coneText}`;
}
