import pluralize from 'pluralize';
import type { MoneyFormatter } from '../../domain/moneyFormatter';
import { sumAmounts } from '../../domain/sales';
import { formatSerialNumber } from '../../domain/serialNumbers';
import type { DateFormatter } from '../../utils/dateFormatter';
import { html, type Html } from '../../utils/html';
import { joinDetails } from '../../utils/text';
import type { DocumentPiece } from './documentStock';
import { paginatePackingList, type PackingRow, type PackingSection } from './packingLayout';
import { PACKING_LIST_STYLES } from './packingListStyles';
import { renderDocument, type DocumentContent } from './renderDocument';

interface PackingListContent extends DocumentContent {
  dateFormatter: DateFormatter;
  /** Data URIs by photo file name. A piece with no entry gets a blank tile. */
  thumbnails: ReadonlyMap<string | null, string>;
}

const CHECK_MARK = html`<svg viewBox="0 0 12 12"><path d="M2.5 6.5l2.5 2.5 4.5-6" /></svg>`;

export function renderPackingList(content: PackingListContent): string {
  const { event, pieces, paperSize } = content;
  const sectionsByPage = paginatePackingList(pieces, paperSize);
  const pages = sectionsByPage.map(
    (sections, pageIndex) =>
      html` ${pageIndex === 0 && renderTitle(content)}
      ${sections.map(section => renderSection(section, content))}
      ${pageIndex === sectionsByPage.length - 1 && renderTotal(content)}`,
  );
  const title = joinDetails(['Packing list', event.name]);
  return renderDocument({ title, paperSize, styles: PACKING_LIST_STYLES, pages });
}

function renderTitle(content: PackingListContent): Html {
  const { event, pieces, moneyFormatter, dateFormatter } = content;
  const dateText = [event.date, event.endDate]
    .filter(date => date !== null)
    .map(date =>
      dateFormatter.formatDateParts(date, { day: 'numeric', month: 'long', year: 'numeric' }),
    )
    .join(' – ');
  const unpricedCount = pieces.filter(piece => piece.price === null).length;
  return html` <header>
    <div class="event">
      <p class="overline">Packing list</p>
      <h1 class="two-lines">${event.name}</h1>
      <p class="muted two-lines">${joinDetails([dateText, event.venue])}</p>
    </div>
    <div class="summary">
      <strong>${formatPieceCount(pieces)}</strong>
      <p>Worth ${formatValue(pieces, moneyFormatter)}</p>
      ${unpricedCount > 0 && html`<p class="muted">${unpricedCount} with no price</p>`}
    </div>
  </header>`;
}

function renderSection(section: PackingSection, content: PackingListContent): Html {
  const { locationName, pieces, rows, isContinued } = section;
  const subtotal = [formatPieceCount(pieces), formatValue(pieces, content.moneyFormatter)];
  return html` <div class="heading">
      <h2 class="one-line">${locationName}</h2>
      <p class="muted subtotal">${isContinued ? 'continued' : joinDetails(subtotal)}</p>
    </div>
    ${rows.map(row => renderRow(row, content))}`;
}

function renderRow({ piece, quantity }: PackingRow, content: PackingListContent): Html {
  const { formatAmount } = content.moneyFormatter;
  const { serialNumber, price } = piece;
  const thumbnail = content.thumbnails.get(piece.coverFileName);
  const rangeSuffix = quantity > 1 ? `–${serialNumber + quantity - 1}` : '';
  const unitPriceText = price === null ? '' : ` ${formatAmount(price)}`;
  return html` <div class="row">
    <div class="checkbox">${piece.isPacked === 1 && CHECK_MARK}</div>
    ${
      thumbnail === undefined
        ? html`<div class="thumbnail"></div>`
        : html`<img class="thumbnail" alt="" src="${thumbnail}" />`
    }
    <p class="numbers muted">${formatSerialNumber(serialNumber)}${rangeSuffix}</p>
    <div class="piece">
      <p class="name one-line">${piece.name}</p>
      <p class="materials muted one-line">${joinDetails([piece.clayName, piece.glazeNames])}</p>
    </div>
    ${quantity > 1 && html`<p class="quantity"><b>${quantity} ×</b>${unitPriceText}</p>`}
    <p class="amount">${price === null ? 'No price' : formatAmount(price * quantity)}</p>
  </div>`;
}

function renderTotal({ pieces, moneyFormatter }: PackingListContent): Html {
  return html` <div class="total">
    <p>Total, ${formatPieceCount(pieces)}</p>
    <p>${formatValue(pieces, moneyFormatter)}</p>
  </div>`;
}

function formatPieceCount(pieces: readonly DocumentPiece[]): string {
  return pluralize('piece', pieces.length, true);
}

function formatValue(pieces: readonly DocumentPiece[], { formatAmount }: MoneyFormatter): string {
  return formatAmount(sumAmounts(pieces.map(piece => piece.price ?? 0)));
}
