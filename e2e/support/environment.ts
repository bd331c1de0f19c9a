import path from 'node:path';

const FIRST_PORT = Number(process.env.E2E_PORT || 8400);
const PORT_COUNT_PER_WORKER = 4;
const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'mysql+pymysql://root@127.0.0.1:3306/sniffwell';
// Playwright sets this variable in each worker process.
const WORKER_INDEX = Number(process.env.TEST_PARALLEL_INDEX || 0);

export const WORKER_COUNT = Number(process.env.E2E_WORKER_COUNT || 1);

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/.output');
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');

/** Workers share the exported app, and no other server. */
export function getPorts(workerIndex: number) {
  const apiPort = FIRST_PORT + workerIndex * PORT_COUNT_PER_WORKER;
  return { api: apiPort, app: FIRST_PORT + 1, secondApi: apiPort + 2, smtp: apiPort + 3 };
}

export const PORTS = getPorts(WORKER_INDEX);

export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const APP_URL = `http://127.0.0.1:${PORTS.app}`;

/** A worker's database beside the development one, which tests never open. */
export function getDatabaseUrl(nameSuffix: string, workerIndex = WORKER_INDEX): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname += `_${nameSuffix}_${workerIndex}`;
  return url.toString();
}
