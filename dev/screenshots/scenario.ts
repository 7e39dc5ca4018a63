import type {Page} from 'playwright-core';
import type {FakeDevice} from '../device/createFakeDevice';
import type {Faults} from '../serverControls';
import type {ApiClient} from './apiClient';

/** `admin` is Mara Okafor and `member` is Jon Keller, both of the demo company. */
export type Account = 'admin' | 'member' | 'newWorkspace' | 'signedOut';

/** Each file in scenarios/ exports `scenarios: Scenario[]`. */
export interface Scenario {
  name: string;
  /** The default is `admin`. */
  account?: Account;
  /** Runs in the page before each start of the app, so it can use no outer variable. */
  prepareDevice?: (device: FakeDevice) => void;
  run(context: ScenarioContext): Promise<void>;
}

export interface ScenarioContext {
  page: Page;
  /** The API, as the scenario's account. */
  api: ApiClient;
  /** The API, as the demo member with this first name: mara, jon, aiko, luca or priya. */
  getApi(firstName: string): Promise<ApiClient>;
  /** Starts the app at an in-app path, such as `/` or `/items/<id>`. */
  open(path: string): Promise<void>;
  /** Presses the visible element with this accessible name, or else with this text. */
  press(name: string | RegExp): Promise<void>;
  /** Types into the visible field with this label. */
  fill(label: string | RegExp, text: string): Promise<void>;
  /** Shows `code` to the camera, as soon as it is scanning. */
  scanCode(code: string): Promise<void>;
  /** Runs `action` in the page, so it can use no outer variable: pass `argument` instead. */
  runOnDevice<Argument, Result>(
    action: (device: FakeDevice, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>>;
  /** Airplane mode. It lasts through later calls of `open`. */
  setOffline(isOffline: boolean): Promise<void>;
  /** The server's faults. They are cleared when the scenario ends. */
  setFaults(faults: Partial<Faults>): Promise<void>;
  /** Scrolls the screen down by `distance` points. */
  scroll(distance: number): Promise<void>;
  /** Waits for the screen to stop changing, then saves it in each colour scheme. */
  capture(name: string): Promise<void>;
}
