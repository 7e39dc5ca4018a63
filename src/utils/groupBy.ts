/** Groups `values` by key, and leaves out those without one. Hermes has no Map.groupBy. */
export function groupBy<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string | null | undefined,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    if (key) {
      const group = groups.get(key) ?? [];
      group.push(value);
      groups.set(key, group);
    }
  }
  return groups;
}
