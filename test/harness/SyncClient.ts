import {FakeCrashReporter} from '../../dev/device/FakeCrashReporter';
import {FakeKeystore} from '../../dev/device/FakeKeystore';
import {FakeNetworkMonitor} from '../../dev/device/FakeNetworkMonitor';
import {FakeStorage} from '../../dev/device/FakeStorage';
import {Session} from '../../src/core/Session';
import type {ApiError} from '../../src/services/ApiError';
import type {OperationRequest} from '../../src/sync/operations/defineOperation';
import {addCleanup} from './cleanups';
import type {TestMember} from './members';
import {NetworkLink} from './NetworkLink';

/** The app's data code without its screens. It has no socket, and syncs when the test says so. */
export class SyncClient {
  session!: Session;
  readonly unauthorizedErrors: ApiError[] = [];
  readonly device = {
    crashReporter: new FakeCrashReporter(),
    keystore: new FakeKeystore(new Map()),
    network: new FakeNetworkMonitor(),
    storage: new FakeStorage(new Map()),
  };

  private constructor(
    readonly member: TestMember,
    readonly link: NetworkLink,
  ) {}

  /** Returns a client that has not synced yet. The caller closes it. */
  static async create(member: TestMember) {
    const client = new SyncClient(
      member,
      await NetworkLink.open(member.serverUrl),
    );
    await client.openSession();
    return client;
  }

  get data() {
    return this.session.engine.getData();
  }

  get queue() {
    return this.session.store.getState().queue;
  }

  get status() {
    return this.session.store.getState().syncStatus;
  }

  enqueue(...requests: OperationRequest[]) {
    return this.session.engine.queue.enqueue(...requests);
  }

  /** Sends what it can, and pulls. */
  sync() {
    return this.session.engine.syncNow();
  }

  /** Kills the app, which gets no chance to write anything more, and starts it again. */
  async restart() {
    const wasFull = this.device.storage.isFull;
    this.device.storage.isFull = true;
    this.session.close();
    this.device.storage.isFull = wasFull;
    await this.openSession();
  }

  async close() {
    this.session.close();
    await this.link.close();
  }

  private async openSession() {
    this.session = await Session.open({
      account: {serverUrl: this.link.url, profile: this.member.profile},
      token: this.member.token,
      device: this.device,
      onUnauthorized: error => this.unauthorizedErrors.push(error),
    });
  }
}

/** Returns a client that has finished its first sync, and that closes when the test ends. */
export async function openSyncedClient(member: TestMember) {
  const client = await SyncClient.create(member);
  addCleanup(() => client.close());
  await client.sync();
  return client;
}
