import type {DeviceServices} from '../device/DeviceServices';
import {type ApiClient, createApiClient} from '../services/apiClient';
import {fetchProfile} from '../services/auth.api';
import {
  type Account,
  getSecretName,
  openAccountStorages,
  readLastAccount,
  readToken,
  removeLastAccount,
  writeLastAccount,
} from './account';
import {Session} from './Session';
import {archiveStoredState} from './store';

/** `expired` is any 401 other than a removal; `deleted` follows the deletion of the account. */
export type SignOutReason = 'requested' | 'expired' | 'removed' | 'deleted';

export type SessionState =
  | {status: 'starting'}
  | {status: 'signedOut'; lastAccount: Account | null; reason?: SignOutReason}
  | {status: 'signedIn'; session: Session}
  | {status: 'unreadable'; error: unknown};

/** Opens and closes the one session of this phone. */
export class SessionManager {
  private state: SessionState = {status: 'starting'};
  private readonly listeners = new Set<() => void>();

  constructor(private readonly device: DeviceServices) {}

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resumes the stored session. It needs no network. */
  async restoreSession(): Promise<void> {
    try {
      const account = readLastAccount(this.device.storage);
      const token = account && (await readToken(this.device.keystore, account));
      if (account && token) {
        await this.openSession(account, token);
      } else {
        this.setState({status: 'signedOut', lastAccount: account});
      }
    } catch (error) {
      this.device.crashReporter.reportError(error);
      this.setState({status: 'unreadable', error});
    }
  }

  /** Signs in with the token that `requestToken` gets from the server at `serverUrl`. */
  async signIn(
    serverUrl: string,
    requestToken: (api: ApiClient) => Promise<string>,
  ): Promise<void> {
    const api = createApiClient(serverUrl);
    const token = await requestToken(api);
    const account = {serverUrl, profile: await fetchProfile(api, token)};
    await this.device.keystore.setSecret(
      getSecretName(account, 'token'),
      token,
    );
    writeLastAccount(this.device.storage, account);
    await this.restoreSession();
  }

  /** Unless the account was deleted, its queue stays, and resumes when it signs in again. */
  async signOut(reason: SignOutReason = 'requested'): Promise<void> {
    if (this.state.status !== 'signedIn') {
      return;
    }
    const {session} = this.state;
    const {account} = session;
    const {files, keystore, localNotifications, storage} = this.device;
    session.close();
    this.setState({
      status: 'signedOut',
      lastAccount: reason === 'deleted' ? null : account,
      reason,
    });

    if (reason !== 'expired') {
      session.eraseReplica();
      await keystore.removeSecret(getSecretName(account, 'lockbox'));
    }
    if (reason === 'deleted') {
      openAccountStorages(storage, account).state.clear();
      removeLastAccount(storage);
    }
    await keystore.removeSecret(getSecretName(account, 'token'));
    await Promise.all([
      files.clearCachedDownloads(),
      files.clearTemporaryFiles(),
    ]);
    for (const notificationId of await localNotifications.getScheduledIds()) {
      await localNotifications.cancelNotification(notificationId);
    }
  }

  /** Continues with an empty queue after the stored one proved unreadable. It is kept aside. */
  async archiveUnreadableState(): Promise<void> {
    const account = readLastAccount(this.device.storage);
    if (account) {
      archiveStoredState(
        openAccountStorages(this.device.storage, account).state,
      );
    }
    await this.restoreSession();
  }

  close(): void {
    if (this.state.status === 'signedIn') {
      this.state.session.close();
    }
  }

  private async openSession(account: Account, token: string): Promise<void> {
    const session: Session = await Session.open({
      account,
      token,
      device: this.device,
      onUnauthorized: error => {
        if (
          this.state.status === 'signedIn' &&
          this.state.session === session
        ) {
          this.signOut(error.code === 'member_removed' ? 'removed' : 'expired');
        }
      },
    });
    this.close();
    this.setState({status: 'signedIn', session});
    session.start();
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
