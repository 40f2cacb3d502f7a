import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { SMTPServer } from 'smtp-server';
import { text } from 'node:stream/consumers';

/** Runs an entry point under server/ with exactly `settings` as its settings. */
export function spawnEntryPoint(
  path: string,
  settings: Record<string, string>,
  commandArguments: string[] = [],
) {
  const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const entryPoint = fileURLToPath(new URL(`../../${path}`, import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint, ...commandArguments], {
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      ...Object.fromEntries(postgresVariables),
      ...settings,
    },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return { child, exit, getOutput: () => output };
}

export function runAdminCommand(databaseUrl: string, ...commandArguments: string[]) {
  return spawnEntryPoint('src/admin/main.ts', { DATABASE_URL: databaseUrl }, commandArguments).exit;
}

export function buildProductionSettings(databaseUrl: string, smtpUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'advisory@example.test',
    PUBLIC_URL: 'https://members.example.test',
    TOKEN_SECRET: 'production-secret-of-at-least-32-characters',
    PORT: '0',
  };
}

/** Starts the production entry point, and resolves once it listens. */
export async function startProductionServer(settings: Record<string, string>) {
  const server = spawnEntryPoint('src/main.ts', settings);
  const url = await new Promise<string>((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const address = server.getOutput().match(/Listening on (\S+)/)?.[1];
      if (address) resolve(address);
    });
    void server.exit.then(({ output }) => reject(new Error(`The server exited: ${output}`)));
  });
  return { ...server, url };
}

/** A real SMTP server on loopback that keeps the raw messages. */
export async function startSmtpServer(port = 0) {
  const messages: { to: string; text: string }[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    // The package's built-in certificate has expired.
    disabledCommands: ['STARTTLS'],
    async onData(stream, session, done) {
      messages.push({ to: session.envelope.rcptTo[0].address, text: await text(stream) });
      done();
    },
  });
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
  return {
    messages,
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
