/** Returns `title` and `rows` as entries of a ListScreen, or nothing if there are no rows. */
export function buildSection<Row>(
  title: string,
  rows: readonly Row[],
): (Row | string)[] {
  return rows.length > 0 ? [title, ...rows] : [];
}

/** Returns the entries of a ListScreen with several sections. */
export function flattenSections<Row>(
  sections: {title: string; rows: readonly Row[]}[],
): (Row | string)[] {
  return sections.flatMap(({title, rows}) => buildSection(title, rows));
}
