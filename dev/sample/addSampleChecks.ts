import { addDays } from 'date-fns/addDays';
import { createCheck, setCheckDone } from '../../services/checks/checkCommands';
import { listPiecesByName } from './addSampleFirings';
import type { SampleStudio } from './sampleStudio';

interface SampleCheck {
  title: string;
  dayOffset: number;
  hour: number;
  pieceName?: string;
  hasReminder?: boolean;
  isDone?: boolean;
}

const SAMPLE_CHECKS: SampleCheck[] = [
  {
    title: 'Turn the moon jars',
    dayOffset: -6,
    hour: 9,
    pieceName: 'Small moon jar',
    isDone: true,
  },
  { title: 'Wash the kiln shelves', dayOffset: -3, hour: 15, isDone: true },
  { title: 'Trim the ramen bowls', dayOffset: -1, hour: 16, pieceName: 'Ramen bowl' },
  { title: 'Attach handles', dayOffset: 0, hour: 17, pieceName: 'Breakfast mug' },
  { title: 'Unload the glaze kiln', dayOffset: 2, hour: 9, hasReminder: true },
  { title: 'Order more porcelain', dayOffset: 12, hour: 10, hasReminder: true },
];

export async function addSampleChecks({ context, setDaysAgo }: SampleStudio): Promise<void> {
  const now = context.platform.clock.now();
  for (const { title, dayOffset, hour, pieceName, hasReminder = false, isDone } of SAMPLE_CHECKS) {
    const [piece] = await listPiecesByName(context, pieceName === undefined ? [] : [pieceName]);
    const dueAt = addDays(now, dayOffset).setHours(hour, 0, 0, 0);
    setDaysAgo(Math.max(0, -dayOffset));
    const checkId = await createCheck(context, {
      title,
      dueAt,
      hasReminder,
      pieceId: piece?.id ?? null,
    });
    if (isDone) await setCheckDone(context, { checkId, isDone });
  }
}
