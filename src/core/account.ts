import type {
  Keystore,
  KeyValueStorage,
  StorageProvider,
} from '../device/storage';
import type {Schemas} from '../services/types';
import type {ReplicaStorages} from '../sync/replica/ReplicaStore';

/** One member on one server. The queue, the cart and the replica belong to one account. */
export interface Account {
  serverUrl: string;
  profile: Schemas['Profile'];
}

const ACCOUNT_KEY = 'account';

export function openAppStorage(storage: StorageProvider): KeyValueStorage {
  return storage.openStorage('app');
}

/** Returns the account that signed in last, whether or not it still has a token. */
export function readLastAccount(storage: StorageProvider): Account | null {
  return JSON.parse(openAppStorage(storage).getString(ACCOUNT_KEY) ?? 'null');
}

export function writeLastAccount(
  storage: StorageProvider,
  account: Account,
): void {
  openAppStorage(storage).setString(ACCOUNT_KEY, JSON.stringify(account));
}

export function removeLastAccount(storage: StorageProvider): void {
  openAppStorage(storage).removeKey(ACCOUNT_KEY);
}

function getAccountKey({serverUrl, profile}: Account): string {
  return `${profile.id}-${serverUrl.replace(/[^a-z0-9]+/gi, '-')}`;
}

export function openAccountStorages(
  storage: StorageProvider,
  account: Account,
): ReplicaStorages {
  const key = getAccountKey(account);
  return {
    state: storage.openStorage(`state-${key}`),
    slots: [
      storage.openStorage(`replica-0-${key}`),
      storage.openStorage(`replica-1-${key}`),
    ],
  };
}

/** Returns the keystore name of one of the account's secrets. */
export function getSecretName(
  account: Account,
  secret: 'token' | 'lockbox',
): string {
  return `${secret}-${getAccountKey(account)}`;
}

export function readToken(
  keystore: Keystore,
  account: Account,
): Promise<string | null> {
  return keystore.getSecret(getSecretName(account, 'token'));
}
