/** Ids to add to and remove from a shared list. Changes from several phones merge. */
export interface IdListChange {
  add: string[];
  remove: string[];
}

export function applyIdListChange(
  ids: readonly string[],
  {add, remove}: IdListChange,
): string[] {
  const removedIds = new Set(remove);
  return [...new Set([...ids.filter(id => !removedIds.has(id)), ...add])];
}

/** Returns the change from `previousIds` to `nextIds`, or undefined if they hold the same ids. */
export function getIdListChange(
  previousIds: readonly string[],
  nextIds: readonly string[],
): IdListChange | undefined {
  const previous = new Set(previousIds);
  const next = new Set(nextIds);
  const add = [...next].filter(id => !previous.has(id));
  const remove = [...previous].filter(id => !next.has(id));
  return add.length + remove.length > 0 ? {add, remove} : undefined;
}

export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id)
    ? ids.filter(otherId => otherId !== id)
    : [...ids, id];
}
