/** Returns `items` without `removedItems`, followed by `addedItems`. No item occurs twice. */
export function replaceItems<Item>(
  items: Iterable<Item>,
  removedItems: readonly Item[],
  addedItems: readonly Item[],
): Set<Item> {
  const nextItems = new Set(items);
  for (const item of removedItems) nextItems.delete(item);
  for (const item of addedItems) nextItems.add(item);
  return nextItems;
}
