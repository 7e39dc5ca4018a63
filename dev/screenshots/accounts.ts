import {randomUUID} from 'node:crypto';
import demoLogins from '../demoLogins.json';
import {ApiClient} from './apiClient';
import type {PhonePage, StorageState} from './phonePage';
import type {Account} from './scenario';

const {password} = demoLogins;
const SIGN_IN_TIMEOUT_MS = 30_000;

export interface Session {
  api: ApiClient;
  /** The storage of a phone that is signed in and has synced. */
  storageState?: StorageState;
}

function getDemoEmail(firstName: string): string {
  const login = demoLogins.members.find(({email}) =>
    email.startsWith(`${firstName}@`),
  );
  if (!login) {
    throw new Error(`No demo member has the first name ${firstName}`);
  }
  return login.email;
}

/** Signs in through the app's form, once for each demo account. */
export class Accounts {
  private readonly anonymousApi: ApiClient;
  private readonly demoSessions = new Map<string, Session>();

  constructor(
    serverUrl: string,
    private readonly createPhonePage: () => Promise<PhonePage>,
  ) {
    this.anonymousApi = new ApiClient(serverUrl);
  }

  getDemoApi(firstName: string): Promise<ApiClient> {
    return this.anonymousApi.authenticate('/auth/login', {
      email: getDemoEmail(firstName),
      password,
    });
  }

  async getSession(account: Account): Promise<Session> {
    switch (account) {
      case 'admin':
        return this.getDemoSession('mara');
      case 'member':
        return this.getDemoSession('jon');
      case 'newWorkspace':
        return this.createWorkspaceSession();
      case 'signedOut':
        return {api: this.anonymousApi};
    }
  }

  private async getDemoSession(firstName: string): Promise<Session> {
    const session = this.demoSessions.get(firstName) ?? {
      api: await this.getDemoApi(firstName),
      storageState: await this.signIn(getDemoEmail(firstName)),
    };
    this.demoSessions.set(firstName, session);
    return session;
  }

  private async createWorkspaceSession(): Promise<Session> {
    const email = `sam.${randomUUID().slice(0, 4)}@harbourlight.example`;
    const api = await this.anonymousApi.authenticate('/auth/signup', {
      email,
      password,
      name: 'Sam Rivera',
      workspaceName: 'Harbourlight Media',
      timeZone: 'Europe/Berlin',
      currency: 'EUR',
    });
    return {api, storageState: await this.signIn(email)};
  }

  private async signIn(email: string): Promise<StorageState> {
    const phone = await this.createPhonePage();
    const {page} = phone;
    try {
      await phone.open('/');
      await phone.fill('E-mail', email);
      await phone.fill('Password', password);
      await Promise.all([
        page.waitForResponse(/\/sync\b/, {timeout: SIGN_IN_TIMEOUT_MS}),
        phone.press('Sign in'),
      ]);
      await phone.waitUntilSettled();
      return await page.evaluate(() => ({...localStorage}));
    } catch (error) {
      throw phone.uncaughtErrors[0] ?? error;
    } finally {
      await page.close();
    }
  }
}
