import type { Tone } from '../../components/display/tones';
import type { FiringOutcome } from '../../domain/firings';

export const OUTCOME_STYLES: Record<FiringOutcome, { label: string; tone: Tone }> = {
  passed: { label: 'Good', tone: 'success' },
  refire: { label: 'Refire', tone: 'warning' },
  failed: { label: 'Lost', tone: 'danger' },
};
