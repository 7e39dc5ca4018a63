import type {StorageProvider} from '../device/storage';
import type {ColorScheme} from '../theme/colors';
import {openAppStorage} from './account';
import type {Language} from './i18n';

/** Settings of this phone, whoever is signed in. */
export interface Preferences {
  language: Language | 'system';
  appearance: ColorScheme | 'system';
}

const PREFERENCES_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  appearance: 'system',
};

export function readPreferences(storage: StorageProvider): Preferences {
  try {
    return {
      ...DEFAULT_PREFERENCES,
      ...JSON.parse(openAppStorage(storage).getString(PREFERENCES_KEY) ?? '{}'),
    };
  } catch {
    // The session reports an unreadable storage, and needs a language and a theme to do so.
    return DEFAULT_PREFERENCES;
  }
}

export function writePreferences(
  storage: StorageProvider,
  preferences: Preferences,
): void {
  openAppStorage(storage).setString(
    PREFERENCES_KEY,
    JSON.stringify(preferences),
  );
}
