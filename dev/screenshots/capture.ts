/** `npm run screenshots`: runs the scenarios against the preview and a server with demo data. */
import {mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {startPreviewServer} from '../preview/previewServer';
import {launchChromium} from '../scripts/chromium';
import {ROOT_DIRECTORY} from '../scripts/paths';
import {startTestServer} from '../scripts/testServer';
import {Accounts} from './accounts';
import {saveContactSheets, type Screenshot} from './contactSheet';
import {type ColorScheme, getVariantName, parseOptions} from './options';
import {PhonePage} from './phonePage';
import {type Environment, runScenario} from './runScenario';
import type {Scenario} from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

interface ScenarioFile {
  name: string;
  scenarios: Scenario[];
}

function loadScenarioFiles(filters: string[]): ScenarioFile[] {
  const isSelected = (fullName: string) =>
    filters.length === 0 || filters.some(filter => fullName.startsWith(filter));
  const files = readdirSync(SCENARIO_DIRECTORY)
    .map(fileName => {
      const {name} = path.parse(fileName);
      const scenarios: Scenario[] = require(
        path.join(SCENARIO_DIRECTORY, fileName),
      ).scenarios;
      return {
        name,
        scenarios: scenarios.filter(scenario =>
          isSelected(`${name}/${scenario.name}`),
        ),
      };
    })
    .filter(file => file.scenarios.length > 0);
  if (files.length === 0) {
    throw new Error(`No scenario matches ${filters.join(', ')}`);
  }
  return files;
}

/** Returns the number of scenarios that failed. */
async function runScenarioFile(
  file: ScenarioFile,
  environment: Environment,
): Promise<number> {
  const {browser, options} = environment;
  const directory = path.join(OUTPUT_DIRECTORY, file.name);
  const screenshots: Record<ColorScheme, Screenshot[]> = {light: [], dark: []};
  mkdirSync(directory, {recursive: true});

  function saveScreenshot(name: string, scheme: ColorScheme, image: Buffer) {
    const fileName = `${name.replace(/\W+/g, '-')}.${getVariantName(options, scheme)}.png`;
    writeFileSync(path.join(directory, fileName), image);
    screenshots[scheme].push({name, image});
  }

  let failureCount = 0;
  for (const scenario of file.scenarios) {
    console.log(`${file.name}/${scenario.name}`);
    try {
      await runScenario(scenario, environment, saveScreenshot);
    } catch (error) {
      failureCount += 1;
      console.error(
        '  FAILED:',
        (error as Error).stack?.slice(0, 1500) ?? error,
      );
    }
  }
  for (const scheme of options.schemes) {
    const basePath = `${directory}.${getVariantName(options, scheme)}`;
    const sheetPaths = await saveContactSheets(
      browser,
      screenshots[scheme],
      options.width,
      basePath,
    );
    sheetPaths.forEach(sheetPath => console.log(`Saved ${sheetPath}`));
  }
  return failureCount;
}

async function captureScreenshots(): Promise<number> {
  const options = parseOptions();
  const files = loadScenarioFiles(options.filters);

  const serverStart = startTestServer({hasDemoData: true});
  const [server, preview, browser] = await Promise.all([
    serverStart,
    startPreviewServer({
      port: 0,
      serverUrl: serverStart.then(({url}) => url),
      isWatching: false,
    }),
    launchChromium(),
  ]);
  const accounts = new Accounts(server.url, () =>
    PhonePage.create(browser, preview.url, options.width),
  );
  const environment = {
    browser,
    previewUrl: preview.url,
    serverUrl: server.url,
    accounts,
    options,
  };

  let failureCount = 0;
  for (const file of files) {
    failureCount += await runScenarioFile(file, environment);
  }
  await browser.close();
  await Promise.all([preview.stop(), server.stop()]);
  console.log(
    `${failureCount} of ${files.flatMap(file => file.scenarios).length} scenarios failed.`,
  );
  return failureCount;
}

// On exit, the test server sees its input close and Playwright ends the browser.
captureScreenshots().then(
  failureCount => process.exit(failureCount > 0 ? 1 : 0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
