import { createMoneyFormatter } from '../../domain/moneyFormatter';
import type { JpegOptions } from '../../platform/photos';
import type { Platform } from '../../platform/platform';
import { createDateFormatter } from '../../utils/dateFormatter';
import { toLocalDate } from '../../utils/localDate';
import { ServiceError } from '../errors/serviceError';
import { createExportPath } from '../exports/exportPaths';
import { getPhotoPath } from '../photos/photoPaths';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/getSettings';
import { getDocumentStock, type DocumentPiece } from './documentStock';
import { getPaperSize, PAGE_MARGIN_POINTS } from './paper';
import type { DocumentContent } from './renderDocument';
import { renderPackingList } from './renderPackingList';
import { renderPriceCards } from './renderPriceCards';

export const DOCUMENT_TITLES = { packingList: 'Packing list', priceCards: 'Price cards' };
export type DocumentKind = keyof typeof DOCUMENT_TITLES;

export interface DocumentRequest {
  eventId: string;
  kind: DocumentKind;
}

/** About 270 dpi for a 32 pt square cropped from a 4:3 photo. */
const THUMBNAIL_OPTIONS: JpegOptions = { maxEdge: 160, quality: 0.7 };

/** Makes a PDF of the event's pending stock and opens the share sheet. */
export async function shareDocument(
  { database, platform }: ServiceContext,
  { eventId, kind }: DocumentRequest,
): Promise<void> {
  const stock = await getDocumentStock(database, eventId);
  if (stock.pieces.length === 0) {
    throw new ServiceError('DOCUMENT_HAS_NO_STOCK', `eventId ${eventId} has no pending stock`);
  }
  const { currency } = await getSettings(database);
  const paperSize = getPaperSize(platform.locale.regionCode);
  const moneyFormatter = createMoneyFormatter(currency, platform.locale);
  const html = await createHtml(platform, kind, { ...stock, paperSize, moneyFormatter });

  const title = `${DOCUMENT_TITLES[kind]} - ${stock.event.name}`;
  const outputPath = createExportPath(platform, title, 'pdf');
  await platform.pdfGenerator.generatePdf({
    html,
    paperSize,
    marginPoints: PAGE_MARGIN_POINTS,
    outputPath,
  });
  await platform.shareSheet.shareFile(outputPath, 'application/pdf');
}

async function createHtml(
  platform: Platform,
  kind: DocumentKind,
  content: DocumentContent,
): Promise<string> {
  if (kind === 'priceCards') return renderPriceCards(content);
  return renderPackingList({
    ...content,
    dateFormatter: createDateFormatter(platform.locale, toLocalDate(platform.clock.now())),
    thumbnails: await createThumbnails(platform, content.pieces),
  });
}

/** Decodes one photo at a time, to bound memory. An unreadable file gets no entry. */
async function createThumbnails(
  { fileStore, imageResizer }: Platform,
  pieces: readonly DocumentPiece[],
): Promise<Map<string, string>> {
  const thumbnails = new Map<string, string>();
  for (const fileName of new Set(pieces.flatMap(piece => piece.coverFileName ?? []))) {
    const dataUri = await imageResizer
      .createDataUri(getPhotoPath(fileStore, fileName), THUMBNAIL_OPTIONS)
      .catch(() => null);
    if (dataUri !== null) thumbnails.set(fileName, dataUri);
  }
  return thumbnails;
}
