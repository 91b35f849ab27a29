export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** `rows` is read with a limit of `pageSize + 1`: the extra row shows that another page follows. */
export function createPage<Row, Item>(
  rows: Row[],
  pageSize: number,
  serializeRow: (row: Row) => Item,
  getCursor: (row: Row) => string,
): Page<Item> {
  return {
    items: rows.slice(0, pageSize).map(serializeRow),
    nextCursor: rows.length > pageSize ? getCursor(rows[pageSize - 1]) : undefined,
  };
}
