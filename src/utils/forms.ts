/** Returns the fields of `edited` that differ from `original`, so that concurrent edits merge. */
export function pickChanges<Fields extends object>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(original[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function hasChanges(changes: object): boolean {
  return Object.keys(changes).length > 0;
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
