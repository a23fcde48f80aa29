import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';

// A snapshot holds the input of a form that has no draft, while the photo picker is open.

function getStorageKey(formKey: string): string {
  return `formSnapshot.${formKey}`;
}

/** Never rejects: the picker still opens if the snapshot cannot be stored. */
export function saveFormSnapshot(
  { platform }: ServiceContext,
  formKey: string,
  values: object,
): Promise<void> {
  return runAfterCommit(() =>
    platform.keyValueStore.setItem(getStorageKey(formKey), JSON.stringify(values)),
  );
}

/** Never rejects. */
export function removeFormSnapshot({ platform }: ServiceContext, formKey: string): Promise<void> {
  return runAfterCommit(() => platform.keyValueStore.removeItem(getStorageKey(formKey)));
}

/** Removes and returns the snapshot that an interrupted picker left, or null if there is none. */
export async function takeFormSnapshot<Values>(
  context: ServiceContext,
  formKey: string,
): Promise<Values | null> {
  const json = await context.platform.keyValueStore.getItem(getStorageKey(formKey));
  if (json === null) return null;
  await removeFormSnapshot(context, formKey);
  return JSON.parse(json) as Values;
}
