import type { Page } from '@kikir/common';

/** A row of a keyset-paginated query, with its sort key selected as `cursor`. */
export interface CursorRow {
  cursor: number | string;
}

export const DEFAULT_PAGE_SIZE = 30;

/** The lower bound of the first batch of a scan in id order. */
export const MIN_UUID = '00000000-0000-0000-0000-000000000000';
const MAX_BIGINT = '9223372036854775807';

/**
 * Returns the value for `WHERE sort_key < $n`. The first page gets a bound too,
 * because `$n IS NULL OR …` would keep a prepared statement from using the index.
 */
export function getUpperBound(cursor: string | undefined): string {
  return cursor ?? MAX_BIGINT;
}

/** Builds a page from the rows of a query with `LIMIT pageSize + 1`. */
export function toPage<Row extends CursorRow, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  pageSize: number = DEFAULT_PAGE_SIZE,
): Page<Item> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map(toItem),
    next: lastRow ? String(lastRow.cursor) : null,
  };
}
