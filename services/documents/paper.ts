import type { PaperSize } from '../../platform/documents';

export const PAGE_MARGIN_POINTS = 36;

/**
 * The height that a page's content may fill. WebKit prints a CSS length about 7% larger than
 * Chromium does, so this is 92% of the height between the margins.
 */
export const CONTENT_HEIGHT_POINTS: Record<PaperSize, number> = { letter: 662, a4: 708 };

/** The regions for which Unicode CLDR lists US Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
