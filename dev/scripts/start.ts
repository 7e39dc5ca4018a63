/** `npm run dev` and `npm run dev:memory`: starts everything, and stops it on Ctrl-C. */
import {spawnSync} from 'node:child_process';
import {PassThrough} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';
import demoLogins from '../demoLogins.json';
import {
  API_URL,
  defineProcesses,
  PORTS,
  SERVER_ENVIRONMENT,
} from './devProcesses';
import {PYTHON_PATH, SERVER_DIRECTORY} from './paths';
import {findMissingPrerequisites} from './prerequisites';

const HEALTH_POLL_MS = 300;
const KILL_TIMEOUT_MS = 5000;

const isInMemory = process.argv.includes('--in-memory');

function prepareDatabase(): void {
  const {status} = spawnSync(PYTHON_PATH, ['-m', 'dev.prepare'], {
    cwd: SERVER_DIRECTORY,
    env: SERVER_ENVIRONMENT,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

async function waitForApi(): Promise<void> {
  while (!(await fetch(`${API_URL}/health`).catch(() => null))?.ok) {
    await sleep(HEALTH_POLL_MS);
  }
}

function printAddresses(previewUrl: string): void {
  const logins = demoLogins.members
    .slice(0, 2)
    .map(({email, role}) => `${email} (${role})`);
  console.log(`
Kitcall is running${isInMemory ? ' in memory' : ''}. Ctrl-C stops it.

  App preview    ${previewUrl}
  Web workspace  ${API_URL}/app/
  API            ${API_URL}
  Metro          http://127.0.0.1:${PORTS.METRO_PORT}
  Sent mail      http://127.0.0.1:${PORTS.INBOX_PORT}

  Demo logins    ${logins.join(', ')}
  Password       ${demoLogins.password}
`);
}

/** Returns a stream to standard output that discards the shutdown messages after Ctrl-C. */
function createOutputStream(): PassThrough {
  const stream = new PassThrough();
  stream.pipe(process.stdout);
  process.once('SIGINT', () => {
    stream.unpipe().resume();
    console.log('\nStopping.');
  });
  return stream;
}

async function startDevelopment(): Promise<void> {
  const problems = await findMissingPrerequisites(PORTS);
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exit(1);
  }
  if (!isInMemory) {
    prepareDatabase();
  }

  // These need the Node version that was just checked.
  const {concurrently} = await import('concurrently');
  const {startPreviewServer} = await import('../preview/previewServer');

  const {result} = concurrently(defineProcesses(isInMemory), {
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
    outputStream: createOutputStream(),
    padPrefix: true,
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  console.log('Building the preview. The first build takes about a minute.');
  const [preview] = await Promise.all([
    startPreviewServer({
      port: PORTS.PREVIEW_PORT,
      serverUrl: Promise.resolve(API_URL),
      isWatching: true,
    }),
    waitForApi(),
  ]);
  printAddresses(preview.url);
}

startDevelopment().catch(error => {
  console.error(error);
  // concurrently stops its processes on this signal.
  process.kill(process.pid, 'SIGTERM');
});
