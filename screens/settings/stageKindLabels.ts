import type { StageKind } from '../../domain/stages';

export const STAGE_KIND_LABELS: Record<StageKind, { label: string; hint: string }> = {
  active: { label: 'In progress', hint: 'Its pieces show on Today as active work.' },
  finished: { label: 'Ready to sell', hint: 'Its pieces can be packed for a market.' },
  sold: { label: 'Gone', hint: 'For pieces that were sold or given away.' },
  failed: { label: 'Lost', hint: 'For pieces that cracked, broke or were reclaimed.' },
};
