/** Returns the rows of a ListScreen: each section's title and then its rows, if it has any. */
export function flattenSections<Row>(
  sections: {title: string; rows: readonly Row[]}[],
): (Row | string)[] {
  return sections.flatMap(({title, rows}) =>
    rows.length > 0 ? [title, ...rows] : [],
  );
}
