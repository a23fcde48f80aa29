/**
 * Runs an effect outside the database, such as removing files. Its failure does not undo the
 * committed change and so is not reported as that change's failure. The next launch repeats it.
 */
export async function runAfterCommit(effect: () => Promise<void>): Promise<void> {
  try {
    await effect();
  } catch (error) {
    console.warn('effect after commit failed', error);
  }
}
