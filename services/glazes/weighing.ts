import type { ServiceContext } from '../serviceContext';

/** The batch that is being weighed out for one version. It belongs to the device, not to a backup. */
export interface Weighing {
  batchGrams: number;
  /** The `key` of each ticked `BatchRow`. */
  weighedRowKeys: string[];
}

const INITIAL_WEIGHING: Weighing = { batchGrams: 1000, weighedRowKeys: [] };

function getStorageKey(versionId: string): string {
  return `weighing:${versionId}`;
}

export async function getWeighing(
  { platform }: ServiceContext,
  versionId: string,
): Promise<Weighing> {
  const json = await platform.keyValueStore.getItem(getStorageKey(versionId));
  return json === null ? INITIAL_WEIGHING : (JSON.parse(json) as Weighing);
}

export function saveWeighing(
  { platform }: ServiceContext,
  { versionId, weighing }: { versionId: string; weighing: Weighing },
): Promise<void> {
  return platform.keyValueStore.setItem(getStorageKey(versionId), JSON.stringify(weighing));
}

export function removeWeighing({ platform }: ServiceContext, versionId: string): Promise<void> {
  return platform.keyValueStore.removeItem(getStorageKey(versionId));
}
