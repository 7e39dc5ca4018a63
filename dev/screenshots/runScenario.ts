import type {Browser} from 'playwright-core';
import {sizes} from '../../src/theme/metrics';
import '../preview/previewWindow';
import {setFaults} from '../serverControls';
import type {Accounts} from './accounts';
import {findAccessibilityProblems} from './findAccessibilityProblems';
import {type ColorScheme, DEFAULT_LANGUAGE, type Options} from './options';
import {PhonePage} from './phonePage';
import {scaleText} from './scaleText';
import type {Scenario, ScenarioContext} from './scenario';

export interface Environment {
  browser: Browser;
  previewUrl: string;
  serverUrl: string;
  accounts: Accounts;
  options: Options;
}

export type ScreenshotHandler = (
  name: string,
  scheme: ColorScheme,
  image: Buffer,
) => void;

/** Runs `scenario` on a phone of its own. After a failure it captures the screen and rejects. */
export async function runScenario(
  scenario: Scenario,
  {browser, previewUrl, serverUrl, accounts, options}: Environment,
  onScreenshot: ScreenshotHandler,
): Promise<void> {
  const {api, storageState} = await accounts.getSession(
    scenario.account ?? 'admin',
  );
  const phone = await PhonePage.create(
    browser,
    previewUrl,
    options.width,
    storageState,
  );
  const {page} = phone;

  // Steps name English texts, so the app is in another language only while it is captured.
  async function setLanguage(languageTag: string) {
    if (options.language !== DEFAULT_LANGUAGE) {
      await page.evaluate(tag => window.phone?.setLanguage(tag), languageTag);
    }
  }

  async function capture(name: string) {
    await page.mouse.move(0, 0);
    await setLanguage(options.language);
    if (options.textScale !== 1) {
      await phone.waitUntilSettled();
      await page.evaluate(scaleText, options.textScale);
    }
    for (const colorScheme of options.schemes) {
      await page.emulateMedia({colorScheme});
      await phone.waitUntilSettled();
      onScreenshot(name, colorScheme, await page.screenshot());
    }
    const problems = await page.evaluate(
      findAccessibilityProblems,
      sizes.touchTarget,
    );
    for (const problem of new Set(problems)) {
      console.error(`  accessibility: ${name}: ${problem}`);
    }
    await setLanguage('en-GB');
  }

  const context: ScenarioContext = {
    page,
    api,
    capture,
    getApi: firstName => accounts.getDemoApi(firstName),
    open: path => phone.open(path),
    press: name => phone.press(name),
    fill: (label, text) => phone.fill(label, text),
    setFaults: faults => setFaults(serverUrl, faults),
    setOffline: isOffline =>
      page.evaluate(isOn => window.phone.setAirplaneMode(isOn), isOffline),
    runOnDevice: (action, argument) =>
      page.evaluate(
        `(${action})(window.phone.device, ${JSON.stringify(argument)})`,
      ),
    async scanCode(code) {
      await page.waitForFunction(() => window.phone.device.camera.isScanning);
      await page.evaluate(
        value => window.phone.device.camera.scanCode(value),
        code,
      );
    },
    async scroll(distance) {
      await page.mouse.move(options.width / 2, 400);
      await page.mouse.wheel(0, distance);
      await phone.waitUntilSettled();
    },
  };

  await page.addInitScript(`window.prepareDevice = ${scenario.prepareDevice}`);
  await page.addInitScript(`window.fontScale = ${options.textScale}`);
  await page.emulateMedia({colorScheme: options.schemes[0]});

  try {
    await scenario.run(context);
    if (phone.uncaughtErrors[0]) {
      throw phone.uncaughtErrors[0];
    }
  } catch (error) {
    await capture(`FAILED ${scenario.name}`);
    throw phone.uncaughtErrors[0] ?? error;
  } finally {
    await page.close();
    await setFaults(serverUrl, {});
  }
}
