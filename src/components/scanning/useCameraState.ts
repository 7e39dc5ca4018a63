import {useEffect, useState} from 'react';
import type {CameraPermission} from '../../device/camera';
import {useDevice} from '../../hooks/useDevice';
import {useIsForeground} from '../../hooks/useIsForeground';

export type CameraState = CameraPermission | 'unavailable';

/** Asks for the camera once, and notices a permission that was granted later in Settings. */
export function useCameraState(): {
  cameraState: CameraState;
  markUnavailable: () => void;
} {
  const {camera} = useDevice();
  const isForeground = useIsForeground();
  const [cameraState, setCameraState] = useState<CameraState>(() =>
    camera.getPermission(),
  );

  useEffect(() => {
    if (camera.getPermission() === 'undetermined') {
      camera.requestPermission().then(setCameraState);
    }
  }, [camera]);

  useEffect(() => {
    if (isForeground && camera.getPermission() === 'granted') {
      setCameraState(state => (state === 'denied' ? 'granted' : state));
    }
  }, [camera, isForeground]);

  return {cameraState, markUnavailable: () => setCameraState('unavailable')};
}
