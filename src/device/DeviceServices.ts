import type {CameraScanner} from './camera';
import type {CrashReporter} from './crashReporter';
import type {Cryptography} from './cryptography';
import type {FileStore} from './files';
import type {LocalNotifications} from './localNotifications';
import type {Nfc} from './nfc';
import type {DatePicker, DocumentPicker, PhotoPicker} from './pickers';
import type {PushProvider} from './push';
import type {Keystore, StorageProvider} from './storage';
import type {
  Haptics,
  Localization,
  NetworkMonitor,
  PdfView,
  ShareSheet,
  SplashScreen,
} from './system';

/** Everything that the app needs from the phone. The entry point passes it to <App>. */
export interface DeviceServices {
  camera: CameraScanner;
  crashReporter: CrashReporter;
  cryptography: Cryptography;
  datePicker: DatePicker;
  documentPicker: DocumentPicker;
  files: FileStore;
  haptics: Haptics;
  keystore: Keystore;
  localization: Localization;
  localNotifications: LocalNotifications;
  network: NetworkMonitor;
  nfc: Nfc;
  PdfView: PdfView;
  photoPicker: PhotoPicker;
  push: PushProvider;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  storage: StorageProvider;
}
