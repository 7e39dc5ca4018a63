import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import {engines} from '../../package.json';
import {PYTHON_PATH} from './paths';

function isCommandAvailable(command: string): boolean {
  return spawnSync(command, ['--version']).status === 0;
}

function checkNodeVersion(): string[] {
  const minimum = engines.node.replace('>=', '');
  const {node} = process.versions;
  return node.localeCompare(minimum, 'en', {numeric: true}) < 0
    ? [`Node ${minimum} or later is required; this is ${node}.`]
    : [];
}

function checkServerPackages(): string[] {
  if (existsSync(PYTHON_PATH)) {
    return [];
  }
  return [
    ...(isCommandAvailable('python3')
      ? []
      : ['Python 3.11 or later is not on PATH.']),
    ...(isCommandAvailable('poetry') ? [] : ['Poetry is not on PATH.']),
    "The server's packages are not installed: run `poetry -C server install`.",
  ];
}

async function checkPort(
  variableName: string,
  port: number,
): Promise<string[]> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
    return [];
  } catch {
    return [`Port ${port} is in use: free it, or set ${variableName}.`];
  }
}

/** Returns one line for each problem. `python -m dev.prepare` checks PostgreSQL and Redis. */
export async function findMissingPrerequisites(
  ports: Record<string, number>,
): Promise<string[]> {
  const portProblems = await Promise.all(
    Object.entries(ports).map(([variableName, port]) =>
      checkPort(variableName, port),
    ),
  );
  return [
    ...checkNodeVersion(),
    ...checkServerPackages(),
    ...portProblems.flat(),
  ];
}
