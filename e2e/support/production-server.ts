import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { getDatabaseUrl, PORTS, PYTHON_PATH, ROOT_DIRECTORY } from './environment';
import { startSecondApi, type StopServer } from './second-api';

const CREATE_DATABASE_SCRIPT = `
from dev.api.mysql import create_mysql_database, get_database_url
create_mysql_database(get_database_url(), reset=True)
`;

export async function startSmtpServer(onEmail: (email: Email) => void): Promise<StopServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acceptMessage) {
      onEmail(await PostalMime.parse(await buffer(stream)));
      acceptMessage();
    },
  });
  await once(server.listen(PORTS.smtp, '127.0.0.1'), 'listening');
  return () => new Promise<void>((resolve) => server.close(resolve));
}

/** Migrates an empty database and serves it through the production entry point. */
export async function startProductionApi(mediaDirectory: string): Promise<StopServer> {
  const env = {
    ...process.env,
    PYTHONPATH: 'server',
    DATABASE_URL: getDatabaseUrl('e2e_production'),
    JWT_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(PORTS.smtp),
    SMTP_SECURITY: 'none',
    SMTP_USERNAME: '',
    MAIL_FROM: 'hello@example.com',
    SUPPORT_EMAIL: 'support@example.com',
  };
  const options = { cwd: ROOT_DIRECTORY, env };
  execFileSync(PYTHON_PATH, ['-c', CREATE_DATABASE_SCRIPT], options);
  execFileSync(PYTHON_PATH, ['-m', 'sniffwell', 'migrate'], options);

  return startSecondApi(['uvicorn', 'sniffwell.main:app', '--log-level', 'warning'], env);
}
