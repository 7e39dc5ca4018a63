import type {Browser, BrowserContextOptions, Page} from 'playwright-core';
import {launchChromium} from '../../../dev/scripts/chromium';
import {
  startTestServer,
  type TestServer,
} from '../../../dev/scripts/testServer';
import {type Account, inviteMember, signUp} from './accounts';
import {type Inbox, startInbox} from './inbox';

export {type Account, generateEmail, PASSWORD} from './accounts';
export {downloadBytes, fillField, pressButton, readText} from './pageActions';

const TEST_TIMEOUT_MS = 120_000;
const ACTION_TIMEOUT_MS = 20_000;

class BrowserHarness {
  server!: TestServer;
  inbox!: Inbox;
  private browser!: Browser;
  private pageErrors: string[] = [];

  async start(): Promise<void> {
    this.inbox = await startInbox();
    this.browser = await launchChromium();
    this.server = await startTestServer({
      runsJobs: true,
      environment: {SMTP_URL: this.inbox.smtpUrl},
    });
  }

  async stop(): Promise<void> {
    await Promise.all([
      this.browser?.close(),
      this.server?.stop(),
      this.inbox?.stop(),
    ]);
  }

  /** Creates a workspace and returns its admin, Mara Okafor. */
  signUp(): Promise<Account> {
    return signUp(this.server.url);
  }

  inviteMember = inviteMember;

  /** Opens a path such as `/app/team`, or a URL, in a new browser profile. */
  async openPage(
    url: string,
    account?: Account,
    options: BrowserContextOptions = {},
  ): Promise<Page> {
    const localStorage = account
      ? [{name: 'kitcall.accessToken', value: account.token}]
      : [];
    const context = await this.browser.newContext({
      baseURL: this.server.url,
      storageState: {
        cookies: [],
        origins: [{origin: this.server.url, localStorage}],
      },
      ...options,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('weberror', error =>
      this.pageErrors.push(String(error.error())),
    );
    context.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        this.pageErrors.push(message.text());
      }
    });
    const page = await context.newPage();
    await page.goto(url);
    return page;
  }

  /** Closes every page, and returns the errors that they raised. */
  async closePages(): Promise<string[]> {
    await Promise.all(this.browser.contexts().map(context => context.close()));
    return this.pageErrors.splice(0);
  }
}

/**
 * Starts the API with its jobs, an SMTP server and Chromium for the tests of one file.
 * An uncaught error or a Content-Security-Policy violation in a page fails the test.
 */
export function setUpBrowser(): BrowserHarness {
  const harness = new BrowserHarness();
  jest.setTimeout(TEST_TIMEOUT_MS);
  beforeAll(() => harness.start());
  afterEach(async () => expect(await harness.closePages()).toEqual([]));
  afterAll(() => harness.stop());
  return harness;
}
