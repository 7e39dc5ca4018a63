import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// A constant, because a new array would rebuild the output. 'ean-13' includes UPC-A.
const OBJECT_TYPES: ScannedObjectType[] = [
  'qr',
  'code-128',
  'code-39',
  'data-matrix',
  'ean-13',
  'ean-8',
  'upc-e',
];

/** Reads codes through AVFoundation. */
export function useCodeOutput(
  onCodeScanned: (code: string) => void,
): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      objects
        .filter(isScannedCode)
        .forEach(({value}) => value && onCodeScanned(value)),
  });
}
