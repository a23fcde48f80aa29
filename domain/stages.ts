export const STAGE_KINDS = ['active', 'finished', 'sold', 'failed'] as const;
export type StageKind = (typeof STAGE_KINDS)[number];

export const FIRING_ROLES = ['dry', 'bisqued', 'glazed'] as const;
export type FiringRole = (typeof FIRING_ROLES)[number];

interface StageTemplate {
  name: string;
  kind: StageKind;
  firingRole: FiringRole | null;
  color: string;
}

export const DEFAULT_STAGES: readonly StageTemplate[] = [
  { name: 'Idea', kind: 'active', firingRole: null, color: '#A79BC4' },
  { name: 'Wet', kind: 'active', firingRole: null, color: '#7A5C49' },
  { name: 'Leather hard', kind: 'active', firingRole: null, color: '#B07A52' },
  { name: 'Dry', kind: 'active', firingRole: 'dry', color: '#CDBBA3' },
  { name: 'Bisqued', kind: 'active', firingRole: 'bisqued', color: '#E0A487' },
  { name: 'Glazed', kind: 'active', firingRole: 'glazed', color: '#6E9FB0' },
  { name: 'Finished', kind: 'finished', firingRole: null, color: '#6E9468' },
  { name: 'Sold', kind: 'sold', firingRole: null, color: '#C9A23C' },
  { name: 'Failed', kind: 'failed', firingRole: null, color: '#B86A64' },
];
