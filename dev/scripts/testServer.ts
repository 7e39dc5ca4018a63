import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {PYTHON_PATH, SERVER_DIRECTORY} from './paths';

export interface TestServerOptions {
  /** Seeds the demo company; dev/demoLogins.json has its logins. */
  hasDemoData?: boolean;
  /** Runs background jobs inside the server, in place of a Celery worker. */
  runsJobs?: boolean;
  /** Further settings, such as SMTP_URL. */
  environment?: Record<string, string>;
}

export interface TestServer {
  url: string;
  /** The variables that give a worker or a second API process the same deployment. */
  environment: Record<string, string>;
  stop(): Promise<void>;
}

/** Starts the real API on a free port, with a database that is dropped when it stops. */
export async function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const flags = [
    ...(options.hasDemoData ? ['--demo'] : []),
    ...(options.runsJobs ? ['--jobs'] : []),
  ];
  const child = spawn(PYTHON_PATH, ['-m', 'dev.test_server', ...flags], {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, ...options.environment},
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  for await (const line of createInterface({input: child.stdout})) {
    return {
      ...JSON.parse(line),
      async stop() {
        child.stdin.end();
        await exit;
      },
    };
  }
  const [exitCode] = await exit;
  throw new Error(
    `dev.test_server exited with ${exitCode} before it was ready`,
  );
}
