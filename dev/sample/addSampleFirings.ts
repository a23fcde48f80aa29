import sql from 'sql-template-tag';
import { selectValues } from '../../database/statements';
import type { FiringInput, ResultsByPieceId } from '../../domain/firings';
import { createFiring } from '../../services/firings/firingCommands';
import { unloadFiring } from '../../services/firings/unloadFiring';
import type { ServiceContext } from '../../services/serviceContext';
import { toLocalDate } from '../../utils/localDate';
import type { SampleStudio } from './sampleStudio';

interface SampleFiring extends Pick<FiringInput, 'type' | 'cone' | 'atmosphere'> {
  daysAgo: number;
  pieceNames: string[];
  notes?: string;
  /** The reason for each piece name that was lost. */
  failureReasons?: Record<string, string>;
  isStillLoaded?: boolean;
}

const BISQUE = { type: 'bisque', cone: '06', atmosphere: 'Oxidation' } as const;
const MID_FIRE = { type: 'glaze', cone: '6', atmosphere: 'Oxidation' } as const;
const HIGH_FIRE = { type: 'glaze', cone: '10', atmosphere: 'Reduction' } as const;

const SAMPLE_FIRINGS: SampleFiring[] = [
  { ...BISQUE, daysAgo: 204, pieceNames: ['Shino tumbler', 'Dinner plate'] },
  { ...MID_FIRE, daysAgo: 188, pieceNames: ['Dinner plate', 'Blue mug'] },
  { ...BISQUE, daysAgo: 176, pieceNames: ['Tea bowl', 'Celadon mug', 'Planter'] },
  { ...HIGH_FIRE, daysAgo: 161, pieceNames: ['Celadon mug', 'Fruit bowl'] },
  { ...MID_FIRE, daysAgo: 134, pieceNames: ['Milk jug', 'Black tea bowl', 'Sake bottle'] },
  {
    ...HIGH_FIRE,
    daysAgo: 98,
    pieceNames: ['Lidded jar', 'Bud vase', 'Moon jar'],
    notes: 'Best copper red so far. Damper at 4 cm from cone 010 to the end.',
  },
  { ...BISQUE, daysAgo: 16, pieceNames: ['Tenmoku mug', 'Wide platter'] },
  {
    ...HIGH_FIRE,
    daysAgo: 10,
    pieceNames: ['Tenmoku mug', 'Wide platter'],
    failureReasons: { 'Wide platter': 'Cracked' },
    notes: 'Body reduction at cone 010 for 45 minutes. Cone 10 down on top, 9 on the bottom shelf.',
  },
  {
    ...BISQUE,
    daysAgo: 9,
    pieceNames: ['Espresso cup', 'Stem vase', 'Tall mug'],
    notes: 'Candled overnight with the lid propped.',
  },
  {
    ...HIGH_FIRE,
    daysAgo: 1,
    pieceNames: ['Espresso cup'],
    notes: 'Lit at 6:30. Shut off at 17:10 with cone 10 touching.',
    isStillLoaded: true,
  },
];

/** The pieces are already in their later stages, so unloading only records the results. */
export async function addSampleFirings({ context, setDaysAgo }: SampleStudio): Promise<void> {
  for (const { daysAgo, pieceNames, notes = '', ...firing } of SAMPLE_FIRINGS) {
    setDaysAgo(daysAgo);
    const pieces = await listPiecesByName(context, pieceNames);
    const firingId = await createFiring(context, {
      ...firing,
      notes,
      date: toLocalDate(context.platform.clock.now()),
      pieceIds: pieces.map(piece => piece.id),
    });
    if (firing.isStillLoaded) continue;

    const results: ResultsByPieceId = {};
    for (const { id, name } of pieces) {
      const failureReason = firing.failureReasons?.[name];
      if (failureReason !== undefined) results[id] = { outcome: 'failed', failureReason };
    }
    setDaysAgo(daysAgo - 1);
    await unloadFiring(context, { firingId, results });
  }
}

export function listPiecesByName(
  context: ServiceContext,
  names: string[],
): Promise<{ id: string; name: string }[]> {
  return context.database.queryAll(sql`
    SELECT id, name FROM pieces WHERE isDraft = 0 AND name IN ${selectValues(names)}
    ORDER BY serialNumber`);
}
