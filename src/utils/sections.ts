/** Returns `title` and `rows` as entries of a ListScreen, or nothing if there are no rows. */
export function buildSection<Row>(
  title: string,
  rows: readonly Row[],
): (Row | string)[] {
  return rows.length > 0 ? [title, ...rows] : [];
}
