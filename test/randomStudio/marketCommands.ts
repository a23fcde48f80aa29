import { PAYMENT_METHODS } from '../../domain/sales';
import { closeEvent, deleteEvent, reopenEvent } from '../../services/markets/eventChanges';
import {
  addStock,
  markStockBroken,
  returnStock,
  setStockPacked,
  type StockSelection,
} from '../../services/markets/stockChanges';
import { deleteSale, updateSale } from '../../services/sales/saleChanges';
import { insertEvent, sellPieces } from '../builders/markets';
import { SAVED_PIECES, type CommandInput, type StudioCommand } from './studioCommand';

const FINISHED_PIECES = `${SAVED_PIECES} AND stageId IN (SELECT id FROM stages WHERE kind = 'finished')`;

async function pickStock({ pickId }: CommandInput): Promise<StockSelection> {
  const eventId = await pickId('marketEvents');
  const source = `pieces WHERE id IN (SELECT pieceId FROM eventStock WHERE eventId = '${eventId}')`;
  return { eventId, pieceIds: [await pickId(source)] };
}

export const MARKET_COMMANDS: Record<string, StudioCommand> = {
  createEvent: (context, { number, text, pickValue }) =>
    insertEvent(context, {
      name: text,
      stallFee: String(number),
      endDate: pickValue([null, '2026-03-12']),
    }),
  closeEvent: async (context, { number, pickId }) =>
    closeEvent(context, {
      eventId: await pickId('marketEvents'),
      counts: { countedCash: String(number), cardTotal: '' },
    }),
  reopenEvent: async (context, { pickId }) => reopenEvent(context, await pickId('marketEvents')),
  deleteEvent: async (context, { pickId }) => deleteEvent(context, await pickId('marketEvents')),
  addStock: async (context, { pickId }) =>
    addStock(context, {
      eventId: await pickId('marketEvents'),
      pieceIds: [await pickId(FINISHED_PIECES)],
    }),
  packStock: async (context, input) =>
    setStockPacked(context, { ...(await pickStock(input)), isPacked: true }),
  returnStock: async (context, input) => returnStock(context, await pickStock(input)),
  markStockBroken: async (context, input) => markStockBroken(context, await pickStock(input)),
  recordSale: async (context, { pickId, pickOptionalId, pickValue }) =>
    sellPieces(context, [await pickId(FINISHED_PIECES)], {
      eventId: await pickOptionalId('marketEvents'),
      method: pickValue(PAYMENT_METHODS),
    }),
  updateSale: async (context, { number, text, pickId }) =>
    updateSale(context, {
      saleId: await pickId('sales'),
      values: { description: text, price: String(number), method: 'card', localDate: '2026-02-28' },
    }),
  deleteSale: async (context, { pickId, pickValue }) =>
    deleteSale(context, {
      saleId: await pickId('sales'),
      shouldRestoreStage: pickValue([true, false]),
    }),
};
