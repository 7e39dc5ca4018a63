import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {createFakeDevice} from '../device/createFakeDevice';
import {installAirplaneMode, setAirplaneMode} from './airplaneMode';
import type {Phone} from './previewWindow';

export function startPhone(rootElement: HTMLElement, serverUrl: string): void {
  installAirplaneMode();
  const device = createFakeDevice({isBrowser: true});
  window.deviceInitializers?.forEach(initialize => initialize(device));

  const phone: Phone = {
    device,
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
