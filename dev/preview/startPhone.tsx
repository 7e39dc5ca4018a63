import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {applyLanguage} from '../../src/core/i18n';
import {createFakeDevice} from '../device/createFakeDevice';
import {installAirplaneMode, setAirplaneMode} from './airplaneMode';
import {setFontScale} from './fontScale';
import type {Phone} from './previewWindow';

export function startPhone(rootElement: HTMLElement, serverUrl: string): void {
  installAirplaneMode();
  setFontScale(window.fontScale ?? 1);
  const device = createFakeDevice({isBrowser: true});
  window.prepareDevice?.(device);

  const phone: Phone = {
    device,
    setLanguage: applyLanguage,
    setAirplaneMode(isOn) {
      setAirplaneMode(isOn);
      device.network.emitChange();
    },
  };
  window.phone = phone;
  document.body.classList.add('phone');
  createRoot(rootElement).render(
    <App device={device} defaultServerUrl={serverUrl} />,
  );
}
