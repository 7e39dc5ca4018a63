/** The ports, settings and commands of `npm run dev`. */
import path from 'node:path';
import {PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY} from './paths';

const {env} = process;

export const PORTS = {
  API_PORT: Number(env.API_PORT ?? 8000),
  METRO_PORT: Number(env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(env.PREVIEW_PORT ?? 8082),
  SMTP_PORT: Number(env.SMTP_PORT ?? 1025),
  INBOX_PORT: Number(env.INBOX_PORT ?? 8025),
};

export const API_URL = `http://127.0.0.1:${PORTS.API_PORT}`;

/** The process's own variables override these defaults. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://postgres@127.0.0.1:5432/kitcall_dev',
  REDIS_URL: 'redis://127.0.0.1:6379/0',
  REDIS_PREFIX: 'kitcall-dev',
  SECRET_KEY: 'development-only-secret-key-never-deploy',
  PUBLIC_URL: API_URL,
  STORAGE_DIRECTORY: path.join(SERVER_DIRECTORY, '.storage'),
  SMTP_URL: `smtp://127.0.0.1:${PORTS.SMTP_PORT}`,
  CORS_ORIGINS: '["*"]',
  PYTHONUNBUFFERED: '1',
  ...env,
};

function definePythonProcess(name: string, moduleAndArguments: string) {
  const command = `"${PYTHON_PATH}" -m ${moduleAndArguments}`;
  return {name, command, cwd: SERVER_DIRECTORY, env: SERVER_ENVIRONMENT};
}

export function defineProcesses(isInMemory: boolean) {
  const address = `--host ${env.API_HOST ?? '127.0.0.1'} --port ${PORTS.API_PORT}`;
  const celery = 'celery --quiet --app kitcall.worker';
  const serverProcesses = isInMemory
    ? [definePythonProcess('api', `dev.memory_server ${address}`)]
    : [
        definePythonProcess('api', `dev.server ${address}`),
        definePythonProcess('worker', `${celery} worker --pool solo`),
        definePythonProcess('beat', `${celery} beat`),
      ];
  return [
    ...serverProcesses,
    definePythonProcess(
      'mail',
      `dev.smtp --smtp-port ${PORTS.SMTP_PORT} --http-port ${PORTS.INBOX_PORT}`,
    ),
    {
      name: 'web',
      command: 'vite build web --watch --logLevel warn',
      cwd: ROOT_DIRECTORY,
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${PORTS.METRO_PORT}`,
      cwd: ROOT_DIRECTORY,
    },
  ];
}
