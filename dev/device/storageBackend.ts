/** The subset of Map that the fake stores need. */
export interface StorageBackend {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): Iterable<string>;
}

export const localStorageBackend: StorageBackend = {
  get: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: key => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
};

/** Returns the keys that start with `prefix`, without it. */
export function getKeysWithPrefix(
  backend: StorageBackend,
  prefix: string,
): string[] {
  return [...backend.keys()]
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}
