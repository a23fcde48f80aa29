import pluralize from 'pluralize';
import type { VersionUsage } from '../../../services/glazes/versionUsage';
import { joinDetails } from '../../../utils/text';

/** `12 pieces · 3 tiles`, or an empty string if nothing uses the glaze. */
export function describeUsage({ pieceCount, tileCount }: VersionUsage): string {
  return joinDetails([
    pieceCount > 0 && pluralize('piece', pieceCount, true),
    tileCount > 0 && pluralize('tile', tileCount, true),
  ]);
}
