import {socketPush} from '../../core/SocketPushGateway';
import type {DeviceServices} from '../DeviceServices';
import {camera} from './camera';
import {crashReporter} from './crashReporter';
import {cryptography} from './cryptography';
import {NativeDatePicker} from './datePicker';
import {documentPicker} from './documentPicker';
import {files} from './files';
import {haptics} from './haptics';
import {keystore} from './keystore';
import {localization} from './localization';
import {localNotifications} from './localNotifications';
import {network} from './network';
import {nfc} from './nfc';
import {NativePdfView} from './pdfView';
import {photoPicker} from './photoPicker';
import {shareSheet} from './shareSheet';
import {splashScreen} from './splashScreen';
import {storage} from './storage';

export const nativeDevice: DeviceServices = {
  camera,
  crashReporter,
  cryptography,
  datePicker: NativeDatePicker,
  documentPicker,
  files,
  haptics,
  keystore,
  localization,
  localNotifications,
  network,
  nfc,
  PdfView: NativePdfView,
  photoPicker,
  push: socketPush,
  shareSheet,
  splashScreen,
  storage,
};
