import type {CameraOutput} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import {crashReporter} from './crashReporter';

// A constant, because a new array would rebuild the output.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'qr-code',
  'code-128',
  'code-39',
  'data-matrix',
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
];

/** Reads codes on Android, through ML Kit. iOS uses useCodeOutput.ios.ts. */
export function useCodeOutput(
  onCodeScanned: (code: string) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      barcodes.forEach(({rawValue}) => rawValue && onCodeScanned(rawValue)),
    onError: crashReporter.reportError,
  });
}
