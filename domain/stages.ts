export const STAGE_KINDS = ['active', 'finished', 'sold', 'failed'] as const;
export type StageKind = (typeof STAGE_KINDS)[number];

export const FIRING_ROLES = ['dry', 'bisqued', 'glazed'] as const;
export type FiringRole = (typeof FIRING_ROLES)[number];

export const STAGE_COLORS = {
  lilac: '#A79BC4',
  umber: '#7A5C49',
  tan: '#B07A52',
  sand: '#CDBBA3',
  peach: '#E0A487',
  blue: '#6E9FB0',
  green: '#6E9468',
  gold: '#C9A23C',
  red: '#B86A64',
};

interface StageTemplate {
  name: string;
  kind: StageKind;
  firingRole: FiringRole | null;
  color: string;
}

export const DEFAULT_STAGES: readonly StageTemplate[] = [
  { name: 'Idea', kind: 'active', firingRole: null, color: STAGE_COLORS.lilac },
  { name: 'Wet', kind: 'active', firingRole: null, color: STAGE_COLORS.umber },
  { name: 'Leather hard', kind: 'active', firingRole: null, color: STAGE_COLORS.tan },
  { name: 'Dry', kind: 'active', firingRole: 'dry', color: STAGE_COLORS.sand },
  { name: 'Bisqued', kind: 'active', firingRole: 'bisqued', color: STAGE_COLORS.peach },
  { name: 'Glazed', kind: 'active', firingRole: 'glazed', color: STAGE_COLORS.blue },
  { name: 'Finished', kind: 'finished', firingRole: null, color: STAGE_COLORS.green },
  { name: 'Sold', kind: 'sold', firingRole: null, color: STAGE_COLORS.gold },
  { name: 'Failed', kind: 'failed', firingRole: null, color: STAGE_COLORS.red },
];

/** The stage that follows an active one in board order. It is never a sold or a failed stage. */
export function findNextStage<Stage extends { id: string; kind: StageKind }>(
  stages: readonly Stage[],
  stageId: string,
): Stage | undefined {
  const stageIndex = stages.findIndex(({ id }) => id === stageId);
  if (stages[stageIndex]?.kind !== 'active') return undefined;
  return stages.slice(stageIndex + 1).find(({ kind }) => kind === 'active' || kind === 'finished');
}
