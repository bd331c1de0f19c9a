import path from 'node:path';

const FIRST_PORT = Number(process.env.E2E_PORT || 8400);
const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'mysql+pymysql://root@127.0.0.1:3306/sniffwell';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/.output');
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');

export const PORTS = {
  api: FIRST_PORT,
  app: FIRST_PORT + 1,
  secondApi: FIRST_PORT + 2,
  smtp: FIRST_PORT + 3,
};

export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const APP_URL = `http://127.0.0.1:${PORTS.app}`;

/** A database beside the development one, which tests never open. */
export function getDatabaseUrl(nameSuffix: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname += `_${nameSuffix}`;
  return url.toString();
}
