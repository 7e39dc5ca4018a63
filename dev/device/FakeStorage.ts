import type {KeyValueStorage, StorageProvider} from '../../src/device/storage';
import {getKeysWithPrefix, type StorageBackend} from './storageBackend';

export class FakeStorage implements StorageProvider {
  /** Makes `setString` throw. */
  isFull = false;
  /** Makes `getString` and `getAllKeys` throw. */
  isUnreadable = false;

  constructor(private readonly backend: StorageBackend) {}

  openStorage(name: string): KeyValueStorage {
    if (!/^[\w.-]+$/.test(name)) {
      throw new Error(`Storage name "${name}" is not a valid file name`);
    }
    const prefix = `storage/${name}/`;
    return {
      getString: key => {
        this.assertReadable();
        return this.backend.get(prefix + key);
      },
      setString: (key, value) => {
        if (this.isFull) {
          throw new Error(`Cannot write key "${key}": storage is full`);
        }
        this.backend.set(prefix + key, value);
      },
      removeKey: key => this.backend.delete(prefix + key),
      getAllKeys: () => {
        this.assertReadable();
        return getKeysWithPrefix(this.backend, prefix);
      },
      clear: () =>
        getKeysWithPrefix(this.backend, prefix).forEach(key =>
          this.backend.delete(prefix + key),
        ),
    };
  }

  /** Returns the entries of every store, keyed by `<store name>/<key>`. */
  getAllEntries(): Record<string, string | undefined> {
    return Object.fromEntries(
      getKeysWithPrefix(this.backend, 'storage/').map(key => [
        key,
        this.backend.get(`storage/${key}`),
      ]),
    );
  }

  private assertReadable(): void {
    if (this.isUnreadable) {
      throw new Error('Storage is unreadable');
    }
  }
}
