import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keystore} from '../storage';
import {storage} from './storage';

const SERVICE_PREFIX = 'app.kitcall.';
const INSTALLED_KEY = 'isInstalled';

let initialization: Promise<void> | undefined;

/** The iOS keychain outlives the app, so a fresh install would otherwise inherit tokens and keys. */
async function removeSecretsOfPreviousInstall(): Promise<void> {
  const installation = storage.openStorage('installation');
  if (installation.getString(INSTALLED_KEY)) {
    return;
  }
  for (const service of await getAllGenericPasswordServices()) {
    if (service.startsWith(SERVICE_PREFIX)) {
      await resetGenericPassword({service});
    }
  }
  installation.setString(INSTALLED_KEY, 'true');
}

async function getService(name: string): Promise<string> {
  initialization ??= removeSecretsOfPreviousInstall();
  await initialization;
  return SERVICE_PREFIX + name;
}

export const keystore: Keystore = {
  async getSecret(name) {
    const credentials = await getGenericPassword({
      service: await getService(name),
    });
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: await getService(name),
      // Never leaves the phone through a backup or iCloud.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Cannot store secret "${name}"`);
    }
  },

  async removeSecret(name) {
    await resetGenericPassword({service: await getService(name)});
  },
};
