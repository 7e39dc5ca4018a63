import type {CameraPermission} from '../../../src/device/camera';
import type {FakeSticker} from '../../device/FakeNfc';
import {isAirplaneModeOn} from '../airplaneMode';
import type {Phone} from '../previewWindow';
import {Select, TextAction, Toggle} from './inputs';

const PERMISSIONS: Record<string, CameraPermission> = {
  Granted: 'granted',
  Denied: 'denied',
  'Not asked yet': 'undetermined',
};

// A sticker keeps what was written to it.
const stickersByUid: Record<string, FakeSticker> = {};

export function PhoneControls({phone}: {phone: Phone}) {
  const {camera, nfc} = phone.device;

  function scanCode(code: string) {
    return camera.isScanning
      ? camera.scanCode(code)
      : 'Open the scanner first.';
  }

  function tapSticker(uid: string) {
    stickersByUid[uid] ??= {uid};
    return nfc.isSessionOpen
      ? nfc.tapSticker(stickersByUid[uid])
      : 'Start reading or writing a tag first.';
  }

  return (
    <section>
      <h2>This phone</h2>
      <TextAction
        label="Code"
        action="Scan"
        initialValue="C-0007"
        onSubmit={scanCode}
      />
      <TextAction
        label="NFC UID"
        action="Tap"
        initialValue="04A1B2C3D4E580"
        onSubmit={tapSticker}
      />
      <Select
        label="Camera permission"
        options={PERMISSIONS}
        initialValue={camera.permission}
        onChange={permission => {
          camera.permission = permission;
        }}
      />
      <Toggle
        label="Airplane mode"
        initialValue={isAirplaneModeOn()}
        onChange={phone.setAirplaneMode}
      />
    </section>
  );
}
