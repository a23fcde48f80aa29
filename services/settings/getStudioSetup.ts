import type { StageRow } from '../../database/tables/catalog';
import type { ServiceContext } from '../serviceContext';
import { listStages } from '../stages/stageQueries';
import { getSettings } from './getSettings';

/** What nearly every screen needs. It loads before the first screen. */
export interface StudioSetup {
  currencyCode: string;
  stages: StageRow[];
}

export async function getStudioSetup({ database }: ServiceContext): Promise<StudioSetup> {
  const { currency } = await getSettings(database);
  return { currencyCode: currency, stages: await listStages(database) };
}
