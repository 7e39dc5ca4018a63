/** Synchronous storage. A write has reached the disk when it returns, and throws otherwise. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  getAllKeys(): string[];
  clear(): void;
}

export interface StorageProvider {
  /** Opens or creates the store `name`, which must be a valid file name. */
  openStorage(name: string): KeyValueStorage;
}

/** The platform's protected store for tokens and keys. */
export interface Keystore {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}
