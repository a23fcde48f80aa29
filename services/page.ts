/** One page of a list. `nextCursor` is null on the last page. */
export interface Page<Item, Cursor = number> {
  items: Item[];
  nextCursor: Cursor | null;
  /** The length of the whole list, on the first page of a list that counts as it reads. */
  totalCount?: number;
}

export const PAGE_SIZE = 40;

/** Builds a page from the result of a query with `LIMIT PAGE_SIZE`. */
export function createPage<Item, Cursor>(
  items: Item[],
  getCursor: (item: Item) => Cursor,
): Page<Item, Cursor> {
  const lastItem = items[PAGE_SIZE - 1];
  return { items, nextCursor: lastItem === undefined ? null : getCursor(lastItem) };
}
