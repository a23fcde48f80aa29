import fc from 'fast-check';
import sql from 'sql-template-tag';
import { getCurrencyExponent } from '../../domain/currencies';
import { STAGE_KINDS } from '../../domain/stages';
import {
  closeUncountedEvent,
  EVENT_VALUES,
  insertEvent,
  insertStock,
  sellPieces,
} from '../../test/builders/markets';
import { createTestContext } from '../../test/testContext';
import { ServiceError } from '../errors/serviceError';
import { deletePieces } from '../pieces/deletePieces';
import { listPieceIds } from '../pieces/listPieces';
import { deleteSale, undoSale, updateSale } from '../sales/saleChanges';
import { changeCurrency } from '../settings/changeCurrency';
import { getSettings } from '../settings/getSettings';
import { createStage, deleteStage } from '../stages/editStages';
import { movePieces } from '../stages/stageMoves';
import { getFirstStageOfKind } from '../stages/stageQueries';
import { closeEvent, deleteEvent, reopenEvent, updateEvent } from './eventChanges';
import { getEventOverview, listClosedEvents } from './eventQueries';
import { addStock, markStockBroken, removeStock, returnStock } from './stockChanges';

const PROPERTY_OPTIONS = { seed: 20260310, numRuns: 25 };
const TIMEOUT_MS = 120_000;
const AMOUNT_NAMES = ['salesTotal', 'cashSales', 'cardSales', 'stallFee', 'countedCash'];

const pickItem = (items, number) => items[number % items.length];

/** Each receives the studio, and `{ eventId, pieceIds, sale, number }` chosen by the step. */
const OPERATIONS = {
  addStock: ({ context }, selection) => addStock(context, selection),
  removeStock: ({ context }, selection) => removeStock(context, selection),
  returnStock: ({ context }, selection) => returnStock(context, selection),
  markStockBroken: ({ context }, selection) => markStockBroken(context, selection),
  sellAtEvent: async ({ context, sales }, { eventId, pieceIds, number }) =>
    sales.push(await sellPieces(context, pieceIds, { eventId, adjustedTotal: number * 100 })),
  sellWithoutEvent: async ({ context, sales }, { pieceIds }) =>
    sales.push(await sellPieces(context, pieceIds)),
  undoSale: ({ context }, { sale }) => undoSale(context, sale),
  deleteSale: ({ context }, { sale, number }) =>
    deleteSale(context, { saleId: sale.saleIds[0], shouldRestoreStage: number % 3 > 0 }),
  updateSale: ({ context }, { sale, number }) =>
    updateSale(context, {
      saleId: sale.saleIds[0],
      values: { description: 'Mug', price: `${number}`, method: 'card', localDate: '2026-03-10' },
    }),
  updateEvent: ({ context }, { eventId, number }) =>
    updateEvent(context, { eventId, values: { ...EVENT_VALUES, stallFee: `${number}` } }),
  closeEvent: ({ context }, { eventId, number }) =>
    closeEvent(context, { eventId, counts: { countedCash: `${number}`, cardTotal: '' } }),
  reopenEvent: ({ context }, { eventId }) => reopenEvent(context, eventId),
  deleteEvent: ({ context }, { eventId }) => deleteEvent(context, eventId),
  movePiece: async ({ context }, { pieceIds, number }) => {
    const stage = await getFirstStageOfKind(context.database, pickItem(STAGE_KINDS, number));
    await movePieces(context, { pieceIds, stageId: stage.id });
  },
  mergeFinishedStages: async ({ context }, { number }) => {
    const oldStage = await getFirstStageOfKind(context.database, 'finished');
    const stageId = await createStage(context, { ...oldStage, name: `Finished ${number}` });
    const pieceIds = await listPieceIds(context.database, { stageId: oldStage.id });
    await movePieces(context, { pieceIds, stageId });
    await deleteStage(context, oldStage.id);
  },
  deletePiece: ({ context }, { pieceIds }) => deletePieces(context, pieceIds),
  changeCurrency: ({ context }, { number }) =>
    changeCurrency(context, pickItem(['USD', 'JPY', 'KWD'], number)),
};

const stepsArbitrary = fc.array(
  fc.record({
    operationName: fc.constantFrom(...Object.keys(OPERATIONS), 'sellAtEvent', 'sellAtEvent'),
    eventIndex: fc.nat(2),
    pieceIndex: fc.nat(8),
    number: fc.nat(99),
  }),
  { minLength: 25, maxLength: 40 },
);

/** Three events with three pieces and one sale each. The first event is closed. */
async function createStudio() {
  const context = await createTestContext();
  context.device.sqlDriver.shouldPersistCommits = false;
  const studio = { context, eventIds: [], pieceIds: [], sales: [] };
  for (let index = 0; index < 3; index++) {
    const eventId = await insertEvent(context, { stallFee: '40' });
    const pieceIds = await insertStock(context, eventId, { pieceCount: 3 });
    studio.eventIds.push(eventId);
    studio.pieceIds.push(...pieceIds);
    studio.sales.push(await sellPieces(context, [pieceIds[0]], { eventId }));
  }
  await closeUncountedEvent(context, studio.eventIds[0]);
  return studio;
}

/** A refusal is a valid result. Any other error, such as a constraint violation, fails the test. */
async function runStep(studio, { operationName, eventIndex, pieceIndex, number }) {
  try {
    await OPERATIONS[operationName](studio, {
      eventId: studio.eventIds[eventIndex],
      pieceIds: [studio.pieceIds[pieceIndex]],
      sale: pickItem(studio.sales, pieceIndex + number),
      number,
    });
  } catch (error) {
    if (!(error instanceof ServiceError)) throw error;
  }
}

/** The amounts of each closed event in thousandths of a major unit, by event id. */
async function readClosedFaceValues({ context: { database } }) {
  const factor = 10 ** (3 - getCurrencyExponent((await getSettings(database)).currency));
  const faceValues = {};
  for (const { id } of (await listClosedEvents(database, null)).items) {
    const overview = await getEventOverview(database, id);
    faceValues[id] = AMOUNT_NAMES.map(name => overview[name] * factor);
  }
  return faceValues;
}

function listViolations({ context }) {
  return context.database.queryAll(sql`
    SELECT 'sold twice' AS violation FROM sales
      WHERE pieceId IS NOT NULL GROUP BY pieceId HAVING count(*) > 1
    UNION ALL SELECT 'has a sale outside a sold stage'
      FROM sales JOIN pieces ON pieces.id = pieceId JOIN stages ON stages.id = stageId
      WHERE kind <> 'sold'
    UNION ALL SELECT 'stock outcome disagrees with the sales'
      FROM eventStock LEFT JOIN sales USING (eventId, pieceId)
      WHERE (outcome = 'sold') <> (sales.id IS NOT NULL)
    UNION ALL SELECT 'pending but not finished, or at a closed event'
      FROM eventStock JOIN marketEvents ON marketEvents.id = eventId
        JOIN pieces ON pieces.id = pieceId JOIN stages ON stages.id = stageId
      WHERE outcome = 'pending' AND (kind <> 'finished' OR status = 'closed')`);
}

test(
  'no sequence of operations sells a piece twice or leaves a sold piece on offer',
  async () => {
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const studio = await createStudio();
      for (const step of steps) {
        await runStep(studio, step);
        expect(await listViolations(studio)).toEqual([]);
      }
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
  TIMEOUT_MS,
);

test(
  'no sequence of operations changes the face value of an event while it is closed',
  async () => {
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const studio = await createStudio();
      for (const step of steps) {
        const expectedValues = await readClosedFaceValues(studio);
        if (step.operationName === 'reopenEvent') {
          Reflect.deleteProperty(expectedValues, studio.eventIds[step.eventIndex]);
        }
        await runStep(studio, step);
        expect(await readClosedFaceValues(studio)).toMatchObject(expectedValues);
      }
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
  TIMEOUT_MS,
);
