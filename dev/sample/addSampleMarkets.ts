import { addDays } from 'date-fns/addDays';
import sql from 'sql-template-tag';
import type { BasketItem } from '../../domain/basket';
import { formatPlainAmount } from '../../domain/money';
import { calculateExpectedCash } from '../../domain/reconciliation';
import type { PaymentMethod } from '../../domain/sales';
import { closeEvent, createEvent } from '../../services/markets/eventChanges';
import { getEventOverview } from '../../services/markets/eventQueries';
import { addStock, setStockPacked } from '../../services/markets/stockChanges';
import { IS_AVAILABLE } from '../../services/markets/stockConditions';
import { recordSale } from '../../services/sales/recordSale';
import type { ServiceContext } from '../../services/serviceContext';
import { getMoneyFormat } from '../../services/settings/getSettings';
import { toLocalDate } from '../../utils/localDate';
import type { SampleStudio } from './sampleStudio';

interface SampleEvent {
  name: string;
  venue: string;
  stallFee: string;
  daysAgo: number;
  /** The piece names in each basket. A name that no piece has is a custom item. */
  baskets: string[][];
}

const CUSTOM_ITEM_PRICE = 12;
const METHODS: PaymentMethod[] = ['card', 'cash', 'card', 'cash', 'card', 'card', 'other'];

const CLOSED_EVENTS: SampleEvent[] = [
  {
    name: 'Harvest Fair',
    venue: 'Village Green',
    stallFee: '40',
    daysAgo: 150,
    baskets: [
      ['Oatmeal mug', 'Oatmeal mug'],
      ['Blue mug'],
      ['Tea bowl'],
      ['Shino tumbler', 'Spoon rest'],
      ['Oatmeal mug'],
    ],
  },
  {
    name: 'Open Studio Weekend',
    venue: 'The studio',
    stallFee: '0',
    daysAgo: 115,
    baskets: [
      ['Dinner plate', 'Dinner plate', 'Dinner plate', 'Dinner plate'],
      ['Fruit bowl'],
      ['Celadon mug', 'Blue mug'],
      ['Planter'],
      ['Oatmeal mug', 'Shino tumbler'],
    ],
  },
  {
    name: 'Holiday Craft Market',
    venue: 'Town Hall',
    stallFee: '120',
    daysAgo: 87,
    baskets: [
      ['Celadon mug', 'Celadon mug'],
      ['Blue mug', 'Blue mug', 'Milk jug'],
      ['Tea bowl', 'Tea bowl'],
      ['Oatmeal mug', 'Oatmeal mug', 'Ornament'],
      ['Fruit bowl'],
      ['Shino tumbler', 'Shino tumbler'],
      ['Black tea bowl'],
      ['Celadon mug', 'Ornament'],
    ],
  },
  {
    name: 'Riverside Market',
    venue: 'The Quay',
    stallFee: '35',
    daysAgo: 24,
    baskets: [['Blue mug', 'Planter'], ['Celadon mug'], ['Dinner plate', 'Dinner plate']],
  },
];

const OPEN_EVENT: SampleEvent = {
  name: 'Spring Makers Fair',
  venue: 'Corn Exchange',
  stallFee: '75',
  daysAgo: 0,
  baskets: [['Celadon mug'], ['Oatmeal mug', 'Blue mug'], ['Tea bowl'], ['Spoon rest']],
};

const PLANNED_EVENT_STOCK = ['Ash bottle', 'Lidded jar', 'Sake bottle', 'Milk jug', 'Fruit bowl'];
/** These stay available, so that there is something to add to an event. */
const STUDIO_STOCK = ['Planter', 'Dinner plate', 'Black tea bowl'];

export async function addSampleMarkets(studio: SampleStudio): Promise<void> {
  const { context, setDaysAgo } = studio;
  for (const [index, event] of CLOSED_EVENTS.entries()) {
    const eventId = await addEventWithSales(studio, event, []);
    await closeCountedEvent(context, eventId, index % 2 === 0 ? 0 : -2);
  }

  setDaysAgo(48);
  await sellBaskets(context, null, [['Oatmeal mug', 'Oatmeal mug'], ['Shino tumbler']]);

  await addEventWithSales(studio, OPEN_EVENT, [...PLANNED_EVENT_STOCK, ...STUDIO_STOCK]);
  const now = context.platform.clock.now();
  const eventId = await createEvent(context, {
    name: 'Ceramics in the City',
    venue: 'Museum Courtyard',
    date: toLocalDate(addDays(now, 18)),
    endDate: toLocalDate(addDays(now, 19)),
    stallFee: '140',
    openingFloat: '80',
  });
  const pieceIds = await listAvailableIds(context, STUDIO_STOCK);
  await addStock(context, { eventId, pieceIds });
  await setStockPacked(context, { eventId, pieceIds: pieceIds.slice(0, 3), isPacked: true });
}

/** Creates the event on its day, packs every available piece not in `excludedNames`, and sells. */
async function addEventWithSales(
  { context, setDaysAgo }: SampleStudio,
  { daysAgo, baskets, ...values }: SampleEvent,
  excludedNames: string[],
): Promise<string> {
  setDaysAgo(daysAgo);
  const date = toLocalDate(context.platform.clock.now());
  const eventId = await createEvent(context, {
    ...values,
    date,
    endDate: null,
    openingFloat: '50',
  });
  const pieceIds = await listAvailableIds(context, excludedNames);
  await addStock(context, { eventId, pieceIds });
  await setStockPacked(context, { eventId, pieceIds, isPacked: true });
  await sellBaskets(context, eventId, baskets);
  return eventId;
}

/** The available pieces that were finished by the clock's current time. */
async function listAvailableIds(
  { database, platform }: ServiceContext,
  excludedNames: string[],
): Promise<string[]> {
  const pieces = await database.queryAll<{ id: string; name: string }>(sql`
    SELECT id, name FROM pieces
    WHERE ${IS_AVAILABLE} AND stageChangedAt <= ${platform.clock.now()} ORDER BY serialNumber`);
  return pieces.filter(piece => !excludedNames.includes(piece.name)).map(piece => piece.id);
}

async function sellBaskets(
  context: ServiceContext,
  eventId: string | null,
  baskets: string[][],
): Promise<void> {
  const { database, platform } = context;
  const { exponent } = await getMoneyFormat(database, platform.locale);
  const unsoldItems = await database.queryAll<BasketItem>(sql`
    SELECT id AS pieceId, name AS description, price FROM pieces
    WHERE price IS NOT NULL AND id NOT IN (SELECT pieceId FROM sales WHERE pieceId IS NOT NULL)
    ORDER BY serialNumber`);

  function takeItem(description: string): BasketItem {
    const index = unsoldItems.findIndex(item => item.description === description);
    const [item] = index === -1 ? [] : unsoldItems.splice(index, 1);
    return item ?? { pieceId: null, description, price: CUSTOM_ITEM_PRICE * 10 ** exponent };
  }

  for (const [index, names] of baskets.entries()) {
    const method = METHODS[index % METHODS.length] ?? 'cash';
    const items = names.map(takeItem);
    await recordSale(context, { basketId: platform.createId(), eventId, items, method });
  }
}

/** `cashDifference` is in major units. */
async function closeCountedEvent(
  context: ServiceContext,
  eventId: string,
  cashDifference: number,
): Promise<void> {
  const format = await getMoneyFormat(context.database, context.platform.locale);
  const event = await getEventOverview(context.database, eventId);
  const countedCash = calculateExpectedCash(event) + cashDifference * 10 ** format.exponent;
  const counts = {
    countedCash: formatPlainAmount(countedCash, format),
    cardTotal: formatPlainAmount(event.cardSales, format),
  };
  await closeEvent(context, { eventId, counts });
}
