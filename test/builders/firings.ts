import type { FiringInput } from '../../domain/firings';
import { createFiring } from '../../services/firings/firingCommands';
import type { ServiceContext } from '../../services/serviceContext';

/** An empty bisque to cone 06, on the day on which tests start. */
export function buildFiring(overrides: Partial<FiringInput> = {}): FiringInput {
  return {
    date: '2026-03-10',
    type: 'bisque',
    cone: '06',
    atmosphere: '',
    notes: '',
    pieceIds: [],
    ...overrides,
  };
}

/** Returns the firing's id. */
export function insertFiring(
  context: ServiceContext,
  overrides: Partial<FiringInput> = {},
): Promise<string> {
  return createFiring(context, buildFiring(overrides));
}
