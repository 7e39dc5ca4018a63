import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraDevice,
  type PermissionStatus,
  VisionCamera,
} from 'react-native-vision-camera';
import type {CameraPermission, CameraScanner, CameraViewProps} from '../camera';
import {crashReporter} from './crashReporter';
import {useCodeOutput} from './useCodeOutput';

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

/** `useCameraDevice` returns undefined both while loading and without a camera; this tells them apart. */
function useBackCamera(onUnavailable: () => void): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    VisionCamera.createDeviceFactory()
      .then(factory => factory.getDefaultCamera('back'))
      .then(
        backCamera =>
          backCamera ? setDevice(backCamera) : reportUnavailable(),
        () => reportUnavailable(),
      );
  }, []);

  return device;
}

function CameraView({
  isActive,
  isTorchOn,
  onCodeScanned,
  onUnavailable,
}: CameraViewProps) {
  const device = useBackCamera(onUnavailable);
  const [isRunning, setIsRunning] = useState(false);
  const hasStarted = useRef(false);
  const output = useCodeOutput(onCodeScanned);

  function handleStarted() {
    hasStarted.current = true;
    setIsRunning(true);
  }

  // A later error, such as a refused torch change, leaves the camera usable.
  function handleError(error: Error) {
    crashReporter.reportError(error);
    if (!hasStarted.current) {
      onUnavailable();
    }
  }

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[output]}
      // Android rejects a torch change while the camera is stopped.
      torchMode={isRunning && device.hasTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
}

export const camera: CameraScanner = {
  getPermission: () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
  // After a first refusal, Android still reports 'not-determined'.
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  CameraView,
};
