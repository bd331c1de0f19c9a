import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

import { PORTS, PYTHON_PATH, ROOT_DIRECTORY } from './environment';

export const SECOND_API_URL = `http://127.0.0.1:${PORTS.secondApi}`;

export type StopServer = () => Promise<unknown>;

/** Runs `python -m <moduleArguments>` at `SECOND_API_URL`, and waits until it answers. */
export async function startSecondApi(
  moduleArguments: string[],
  env: NodeJS.ProcessEnv,
): Promise<StopServer> {
  const address = ['--host', '127.0.0.1', '--port', String(PORTS.secondApi)];
  const server = spawn(PYTHON_PATH, ['-m', ...moduleArguments, ...address], {
    cwd: ROOT_DIRECTORY,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(server, 'exit');
  try {
    await expect(() => fetch(`${SECOND_API_URL}/health`)).toPass({ timeout: 60_000 });
  } catch (error) {
    server.kill();
    throw error;
  }
  return () => {
    server.kill();
    return exit;
  };
}
