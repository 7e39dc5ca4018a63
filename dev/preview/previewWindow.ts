import type {FakeDevice} from '../device/createFakeDevice';

/** What the workbench and the screenshot scenarios control in the phone's page. */
export interface Phone {
  device: FakeDevice;
  setAirplaneMode(isOn: boolean): void;
  /** Changes the language of the running app, until its next start. */
  setLanguage(languageTag: string): void;
}

declare global {
  interface Window {
    phone: Phone;
    /** Called with the device before the app starts. */
    prepareDevice?: (device: FakeDevice) => void;
    /** The phone's text size setting, read before the app starts. */
    fontScale?: number;
  }
}
