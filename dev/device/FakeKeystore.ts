import type {Keystore} from '../../src/device/storage';
import {getKeysWithPrefix, type StorageBackend} from './storageBackend';

const PREFIX = 'keystore/';

export class FakeKeystore implements Keystore {
  constructor(private readonly backend: StorageBackend) {}

  async getSecret(name: string): Promise<string | null> {
    return this.backend.get(PREFIX + name) ?? null;
  }

  async setSecret(name: string, value: string): Promise<void> {
    this.backend.set(PREFIX + name, value);
  }

  async removeSecret(name: string): Promise<void> {
    this.backend.delete(PREFIX + name);
  }

  getSecretNames(): string[] {
    return getKeysWithPrefix(this.backend, PREFIX);
  }
}
