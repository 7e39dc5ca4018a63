import type {ComponentType} from 'react';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame in which a code is visible, so one code repeats. */
  onCodeScanned: (code: string) => void;
  /** Called if the phone has no camera or it cannot be started. */
  onUnavailable: () => void;
}

export interface CameraScanner {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. Render it only while the permission is granted. */
  CameraView: ComponentType<CameraViewProps>;
}
