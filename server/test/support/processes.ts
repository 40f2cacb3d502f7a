import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { text } from 'node:stream/consumers';
import { TEST_TOKEN_SECRET } from './start-test-app';

type Settings = Record<string, string>;

/** Runs `command` in the repository's root with exactly `settings` as its settings. */
export function spawnCommand(command: string, commandArguments: string[], settings: Settings) {
  const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const child = spawn(command, commandArguments, {
    cwd: fileURLToPath(new URL('../../..', import.meta.url)),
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

/** Runs an entry point under server/. */
export function spawnEntryPoint(path: string, settings: Settings, commandArguments: string[] = []) {
  const nodeArguments = ['--import', 'tsx', `server/${path}`, ...commandArguments];
  return spawnCommand(process.execPath, nodeArguments, settings);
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
    TOKEN_SECRET: TEST_TOKEN_SECRET,
    PORT: '0',
  };
}

export async function waitUntilListening(server: ReturnType<typeof spawnCommand>) {
  const url = await new Promise<string>((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const address = server.getOutput().match(/Listening on (\S+)/)?.[1];
      if (address) resolve(address);
    });
    void server.exit.then(({ output }) => reject(new Error(`The server exited: ${output}`)));
  });
  return { ...server, url };
}

export type ServerProcess = Awaited<ReturnType<typeof waitUntilListening>>;

export function startProductionServer(settings: Settings): Promise<ServerProcess> {
  return waitUntilListening(spawnEntryPoint('src/main.ts', settings));
}

export async function killServer({ child, exit }: ServerProcess): Promise<void> {
  child.kill('SIGKILL');
  await exit;
}

/** A real SMTP server on loopback that keeps the raw messages. */
export async function startSmtpServer(hooks: SMTPServerOptions = {}) {
  const messages: { to: string; text: string }[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    // The package's built-in certificate has expired.
    disabledCommands: ['STARTTLS'],
    onData(stream, session, done) {
      const to = session.envelope.rcptTo[0].address;
      text(stream).then((content) => {
        messages.push({ to, text: content });
        done();
      }, done);
    },
    ...hooks,
  });
  // A killed client resets its connection, and an unhandled event would fail the test.
  server.on('error', () => {});
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    messages,
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
