import {act, render, screen, waitFor} from '@testing-library/react-native';
import {App} from '../../App';
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
} from '../../dev/device/createFakeDevice';
import {getSecretName, writeLastAccount} from '../../src/core/account';
import {addCleanup} from './cleanups';
import {getSharedServerUrl, type TestMember} from './members';
import {NetworkLink} from './NetworkLink';

/** The whole app, with stand-in device services, talking to the real server. One at a time. */
export class Phone {
  private constructor(
    readonly device: FakeDevice,
    readonly link: NetworkLink,
  ) {}

  /** Returns a phone on which the app is installed, but not started. */
  static async create(
    options?: FakeDeviceOptions,
    serverUrl = getSharedServerUrl(),
  ) {
    const link = await NetworkLink.open(serverUrl);
    addCleanup(() => link.close());
    return new Phone(createFakeDevice(options), link);
  }

  /** Stores a session, as an earlier sign-in would have. */
  async storeSession(member: TestMember) {
    const account = {serverUrl: this.link.url, profile: member.profile};
    writeLastAccount(this.device.storage, account);
    await this.device.keystore.setSecret(
      getSecretName(account, 'token'),
      member.token,
    );
  }

  async startApp() {
    await render(<App device={this.device} defaultServerUrl={this.link.url} />);
    await waitFor(() => expect(this.device.splashScreen.isVisible).toBe(false));
  }

  async restartApp() {
    await screen.unmount();
    this.device.splashScreen.isVisible = true;
    await this.startApp();
  }

  goOffline() {
    this.link.setOffline(true);
  }

  async goOnline() {
    this.link.setOffline(false);
    await act(async () => this.device.network.emitChange());
  }

  /** Shows `code` to the camera, once a scanner is open. */
  async scanCode(code: string) {
    await waitFor(() => expect(this.device.camera.isScanning).toBe(true));
    await act(async () => this.device.camera.scanCode(code));
  }
}

/** Starts the app as `member`, and waits on Home until the first sync has finished. */
export async function launchApp(
  member: TestMember,
  options?: FakeDeviceOptions & {
    prepareDevice?: (device: FakeDevice) => unknown;
  },
) {
  const phone = await Phone.create(options, member.serverUrl);
  await options?.prepareDevice?.(phone.device);
  await phone.storeSession(member);
  await phone.startApp();
  await screen.findByText(/^(Up to date|Aktuell|Al día)$/);
  return phone;
}
