/** Timestamps differ in their offset and precision, so they are not compared as strings. */
export function sortOldestFirst<Row extends {id: string; createdAt: string}>(
  rows: readonly Row[],
): Row[] {
  return rows
    .map(row => ({row, time: Date.parse(row.createdAt)}))
    .sort((a, b) => a.time - b.time || (a.row.id < b.row.id ? -1 : 1))
    .map(({row}) => row);
}
