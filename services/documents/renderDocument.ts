import type { MoneyFormatter } from '../../domain/moneyFormatter';
import type { PaperSize } from '../../platform/documents';
import { LIGHT_COLORS } from '../../theme/colors';
import { html, type Html } from '../../utils/html';
import type { DocumentStock } from './documentStock';
import { CONTENT_HEIGHT_POINTS } from './paper';

export interface DocumentContent extends DocumentStock {
  paperSize: PaperSize;
  moneyFormatter: MoneyFormatter;
}

export const FOOTER_HEIGHT_POINTS = 22;

// The PDF generator cannot load the app's font files, so these are system fonts.
const BASE_STYLES = html`<style>
  :root {
    --text: ${LIGHT_COLORS.text};
    --muted: ${LIGHT_COLORS.textMuted};
    --accent: ${LIGHT_COLORS.primary};
    --rule: ${LIGHT_COLORS.border};
    --outline: ${LIGHT_COLORS.borderStrong};
    --tint: ${LIGHT_COLORS.surfaceMuted};
    --serif: 'Iowan Old Style', Palatino, 'Noto Serif', Georgia, serif;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    color: var(--text);
    background: white;
    font:
      9.5pt/1.25 -apple-system,
      Roboto,
      Helvetica,
      sans-serif;
    overflow-wrap: break-word;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
  }
  .page {
    position: relative;
    page-break-after: always;
  }
  .page:last-child {
    page-break-after: auto;
  }
  .muted {
    color: var(--muted);
  }
  .one-line {
    overflow: hidden;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
  .two-lines {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
    overflow: hidden;
  }
  footer {
    position: absolute;
    bottom: 0;
    display: flex;
    width: 100%;
    font-size: 7.5pt;
  }
  footer .one-line {
    flex: 1;
    margin-right: 18pt;
  }
</style>`;

interface DocumentParts {
  title: string;
  paperSize: PaperSize;
  styles: Html;
  /** Each must fit `CONTENT_HEIGHT_POINTS` less `FOOTER_HEIGHT_POINTS`. */
  pages: Html[];
}

/** Returns a complete HTML document, with `title` and the page number at the foot of each page. */
export function renderDocument({ title, paperSize, styles, pages }: DocumentParts): string {
  const sections = pages.map(
    (page, index) =>
      html` <section class="page" style="height: ${CONTENT_HEIGHT_POINTS[paperSize]}pt">
        ${page}
        <footer class="muted">
          <p class="one-line">${title}</p>
          <p>Page ${index + 1} of ${pages.length}</p>
        </footer>
      </section>`,
  );
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${BASE_STYLES} ${styles}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
