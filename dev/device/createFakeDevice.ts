import type {DeviceServices} from '../../src/device/DeviceServices';
import {
  chooseBrowserDocument,
  chooseBrowserPhoto,
  downloadBrowserFile,
} from './browserFiles';
import {FakeCamera} from './FakeCamera';
import {FakeCrashReporter} from './FakeCrashReporter';
import {FakeCryptography} from './FakeCryptography';
import {createFakeDatePicker} from './FakeDatePicker';
import {FakeDocumentPicker} from './FakeDocumentPicker';
import {FakeFileStore} from './FakeFileStore';
import {FakeHaptics} from './FakeHaptics';
import {FakeKeystore} from './FakeKeystore';
import {FakeLocalization} from './FakeLocalization';
import {FakeLocalNotifications} from './FakeLocalNotifications';
import {FakeNetworkMonitor} from './FakeNetworkMonitor';
import {FakeNfc} from './FakeNfc';
import {FakePdfView} from './FakePdfView';
import {FakePhotoPicker} from './FakePhotoPicker';
import {FakePushGateway} from './FakePushGateway';
import {FakeShareSheet} from './FakeShareSheet';
import {FakeSplashScreen} from './FakeSplashScreen';
import {FakeStorage} from './FakeStorage';
import {localStorageBackend} from './storageBackend';

export interface FakeDeviceOptions {
  /** Uses localStorage, file inputs, downloads and the console. Without it, all state is in memory. */
  isBrowser?: boolean;
  languageTags?: string[];
  timeZone?: string;
  currency?: string;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

const BROWSER_SHARE_TARGET = {
  receiveFile: downloadBrowserFile,
  // eslint-disable-next-line no-alert -- The prompt lets the developer copy the text.
  receiveText: (text: string) => prompt('Shared text', text),
};

/** Passing the same device to a new <App> simulates a restart. */
export function createFakeDevice({
  isBrowser = false,
  languageTags,
  timeZone,
  currency,
}: FakeDeviceOptions = {}) {
  const backend = isBrowser ? localStorageBackend : new Map<string, string>();
  const files = new FakeFileStore();
  return {
    camera: new FakeCamera(),
    crashReporter: new FakeCrashReporter(isBrowser ? console.error : undefined),
    cryptography: new FakeCryptography(),
    datePicker: createFakeDatePicker(),
    documentPicker: new FakeDocumentPicker(
      files,
      isBrowser ? chooseBrowserDocument : undefined,
    ),
    files,
    haptics: new FakeHaptics(),
    keystore: new FakeKeystore(backend),
    localization: new FakeLocalization(languageTags, timeZone, currency),
    localNotifications: new FakeLocalNotifications(),
    network: new FakeNetworkMonitor(),
    nfc: new FakeNfc(),
    PdfView: FakePdfView,
    photoPicker: new FakePhotoPicker(
      files,
      isBrowser ? chooseBrowserPhoto : undefined,
    ),
    push: new FakePushGateway(),
    shareSheet: new FakeShareSheet(
      files,
      isBrowser ? BROWSER_SHARE_TARGET : undefined,
    ),
    splashScreen: new FakeSplashScreen(),
    storage: new FakeStorage(backend),
  } satisfies DeviceServices;
}
