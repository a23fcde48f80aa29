import { CONES, type Cone } from './coneTable';

/** For a single cone, both ends are the same. */
export interface ConeRange {
  lowest: Cone;
  highest: Cone;
}

const CONE_PREFIX = /cones?|c\/|[\^∆δ△▲]/g;
const RANGE_SEPARATOR = /[-‐–—−/]|to/;
const HALF_SUFFIX = /\s*½|\s+1\/2|,5/g;

/** Reads text such as `^6`, `cone 06` or `5–6`. Returns null for any text that it does not know. */
export function parseConeRange(text: string | null): ConeRange | null {
  const names = (text ?? '')
    .toLowerCase()
    .replace(CONE_PREFIX, '')
    .replace(HALF_SUFFIX, '.5')
    .split(RANGE_SEPARATOR)
    .map(name => name.trim());
  const isKnown = names.every(name => CONES.some(cone => cone.name === name));
  if (!isKnown || names.length > 2) return null;

  const [lowest, highest] = CONES.filter(cone => names.includes(cone.name));
  return lowest ? { lowest, highest: highest ?? lowest } : null;
}

/** `Cone 6` or `Cone 5–6`. Unrecognized text is returned as typed, and no text gives ``. */
export function formatCone(text: string | null): string {
  const range = parseConeRange(text);
  return range ? `Cone ${formatRange(range, cone => cone.name)}` : (text ?? '').trim();
}

/** `1222 °C · 2232 °F`, or the same for both ends of a range. */
export function formatConeTemperature(range: ConeRange): string {
  const celsius = formatRange(range, cone => cone.celsius);
  const fahrenheit = formatRange(range, cone => Math.round(cone.celsius * 1.8 + 32));
  return `${celsius} °C · ${fahrenheit} °F`;
}

function formatRange(
  { lowest, highest }: ConeRange,
  getValue: (cone: Cone) => string | number,
): string {
  return lowest === highest ? `${getValue(lowest)}` : `${getValue(lowest)}–${getValue(highest)}`;
}

export function isHotterThan(range: ConeRange, limit: ConeRange): boolean {
  return range.highest.celsius > limit.highest.celsius;
}

/** True only if all of `range` is below `limit`. */
export function isCoolerThan(range: ConeRange, limit: ConeRange): boolean {
  return range.highest.celsius < limit.lowest.celsius;
}
