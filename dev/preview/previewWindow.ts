import type {FakeDevice} from '../device/createFakeDevice';

/** What the workbench and the screenshot scenarios control in the phone's page. */
export interface Phone {
  device: FakeDevice;
  setAirplaneMode(isOn: boolean): void;
}

declare global {
  interface Window {
    phone: Phone;
    /** Called with the device before the app starts. */
    deviceInitializers?: ((device: FakeDevice) => void)[];
  }
}
