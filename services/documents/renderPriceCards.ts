import type { MoneyFormatter } from '../../domain/moneyFormatter';
import { formatSerialNumber } from '../../domain/serialNumbers';
import { splitIntoChunks } from '../../utils/chunks';
import { html, type Html } from '../../utils/html';
import { joinDetails } from '../../utils/text';
import type { DocumentPiece } from './documentStock';
import { renderDocument, type DocumentContent } from './renderDocument';

const CARDS_PER_ROW = 3;
const ROWS_PER_PAGE = 5;
export const CARDS_PER_PAGE = CARDS_PER_ROW * ROWS_PER_PAGE;

/** Text longer than these character counts is set in smaller type. */
const MAX_LARGE_NAME_LENGTH = 32;
const MAX_LARGE_PRICE_LENGTH = 9;

const STYLES = html`<style>
  .cards {
    display: flex;
    height: 127pt;
  }
  .card {
    display: flex;
    flex-direction: column;
    width: ${100 / CARDS_PER_ROW}%;
    padding: 12pt 12pt 9pt;
    border: 0.75pt dashed var(--outline);
    border-width: 0 0.75pt 0.75pt 0;
    text-align: center;
    overflow: hidden;
  }
  .cards:first-child .card {
    border-top-width: 0.75pt;
  }
  .card:first-child {
    border-left-width: 0.75pt;
  }
  .description {
    display: flex;
    flex: 1;
    flex-direction: column;
    justify-content: center;
  }
  h2 {
    font: 700 13.5pt/1.15 var(--serif);
  }
  h2.long {
    font-size: 9.5pt;
    -webkit-line-clamp: 3;
  }
  .materials {
    margin-top: 3pt;
    font-size: 8pt;
  }
  .price {
    height: 30pt;
    color: var(--accent);
    font: 700 21pt/30pt var(--serif);
    white-space: nowrap;
  }
  .price.long {
    font-size: 13pt;
  }
  .price.blank {
    width: 72pt;
    margin: 0 auto 3pt;
    height: 27pt;
    border-bottom: 0.75pt solid var(--outline);
  }
  .number {
    font-size: 7pt;
    letter-spacing: 0.6pt;
  }
</style>`;

export function renderPriceCards(content: DocumentContent): string {
  const { event, pieces, paperSize, moneyFormatter } = content;
  const cards = pieces.map(piece => renderCard(piece, moneyFormatter));
  const rows = splitIntoChunks(cards, CARDS_PER_ROW).map(
    rowCards => html`<div class="cards">${rowCards}</div>`,
  );
  const pages = splitIntoChunks(rows, ROWS_PER_PAGE).map(pageRows => html`${pageRows}`);
  const title = joinDetails(['Price cards', event.name]);
  return renderDocument({ title, paperSize, styles: STYLES, pages });
}

function renderCard(piece: DocumentPiece, moneyFormatter: MoneyFormatter): Html {
  const isLongName = piece.name.length > MAX_LARGE_NAME_LENGTH;
  return html` <div class="card">
    <div class="description">
      <h2 class="two-lines ${isLongName && 'long'}">${piece.name}</h2>
      <div class="materials muted">
        <p class="one-line">${piece.clayName ?? ''}</p>
        <p class="two-lines">${piece.glazeNames ?? ''}</p>
      </div>
    </div>
    ${renderPrice(piece.price, moneyFormatter)}
    <p class="number muted">${formatSerialNumber(piece.serialNumber)}</p>
  </div>`;
}

/** An unpriced piece gets a line to write on. */
function renderPrice(price: number | null, moneyFormatter: MoneyFormatter): Html {
  if (price === null) return html`<p class="price blank"></p>`;
  const text = moneyFormatter.formatShortAmount(price);
  return html`<p class="price ${text.length > MAX_LARGE_PRICE_LENGTH && 'long'}">${text}</p>`;
}
