import type {Browser, Page, Request} from 'playwright-core';

/** The entries of a page's localStorage. */
export type StorageState = Record<string, string>;

const ACTION_TIMEOUT_MS = 10_000;
const NAVIGATION_TIMEOUT_MS = 60_000;
const QUIET_PERIOD_MS = 200;
// A skeleton or a spinner never stops changing, and a delayed request stays open.
const MAX_SETTLE_MS = 2500;
// Offline scenarios fail requests, and a browser has no Android back button.
const EXPECTED_ERROR =
  /Failed to load resource|WebSocket connection to|BackHandler is not supported/;

/** A phone-sized page of the preview, with storage of its own. */
export class PhonePage {
  readonly uncaughtErrors: Error[] = [];
  private readonly openRequests = new Set<Request>();

  private constructor(readonly page: Page) {
    page.on('pageerror', error => this.uncaughtErrors.push(error));
    page.on('console', message => {
      if (message.type() === 'error' && !EXPECTED_ERROR.test(message.text())) {
        console.error(`  console.error: ${message.text().slice(0, 1000)}`);
      }
    });
    page.on('request', request => this.openRequests.add(request));
    page.on('requestfinished', request => this.openRequests.delete(request));
    page.on('requestfailed', request => this.openRequests.delete(request));
  }

  static async create(
    browser: Browser,
    previewUrl: string,
    width: number,
    storageState: StorageState = {},
  ): Promise<PhonePage> {
    const page = await browser.newPage({
      baseURL: previewUrl,
      viewport: {width, height: width < 360 ? 640 : 844},
      timezoneId: 'Europe/Berlin',
      locale: 'en-GB',
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
    // tsx wraps named functions in __name(), also those that are sent to the page.
    await page.addInitScript('window.__name = value => value');
    await page.addInitScript(restoreStorage, storageState);
    return new PhonePage(page);
  }

  async open(path: string): Promise<void> {
    this.openRequests.clear();
    await this.page.goto(path);
    await this.waitUntilSettled();
  }

  async press(name: string | RegExp): Promise<void> {
    const {page} = this;
    const byRole = page
      .getByRole('button', {name, exact: true})
      .or(page.getByLabel(name, {exact: true}))
      .filter({visible: true});
    const byText = page.getByText(name, {exact: true}).filter({visible: true});
    await byRole.or(byText).first().waitFor();
    // A sheet or dialog comes last in the document, and covers the rest.
    await ((await byRole.count()) > 0 ? byRole : byText).last().click();
    await this.waitUntilSettled();
  }

  async fill(label: string | RegExp, text: string): Promise<void> {
    const {page} = this;
    await page
      .getByLabel(label, {exact: true})
      .and(page.locator('input, textarea'))
      .filter({visible: true})
      .last()
      .fill(text);
  }

  /** Waits until no request is open and the document has stopped changing. */
  async waitUntilSettled(): Promise<void> {
    const deadline = Date.now() + MAX_SETTLE_MS;
    let isSettled = false;
    while (!isSettled && Date.now() < deadline) {
      const hadOpenRequest = this.openRequests.size > 0;
      const hasChanged = await this.page.evaluate(
        detectChange,
        QUIET_PERIOD_MS,
      );
      isSettled =
        !hadOpenRequest && !hasChanged && this.openRequests.size === 0;
    }
  }
}

/**
 * Runs in the page, before the app, and restores the storage on the first load only. Playwright's
 * `storageState` option writes from another page, which can race with the app's first read.
 */
function restoreStorage(storageState: StorageState): void {
  if (!sessionStorage.getItem('isRestored')) {
    sessionStorage.setItem('isRestored', 'true');
    for (const [key, value] of Object.entries(storageState)) {
      localStorage.setItem(key, value);
    }
  }
}

async function detectChange(durationMs: number): Promise<boolean> {
  let hasChanged = false;
  const observer = new MutationObserver(() => {
    hasChanged = true;
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  await document.fonts.ready;
  await new Promise(resolve => setTimeout(resolve, durationMs));
  await new Promise(requestAnimationFrame);
  observer.disconnect();
  return hasChanged;
}
