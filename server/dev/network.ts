import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { OperatorError } from '../src/operator-error';

export async function requireFreePort(settingName: string, port: number): Promise<void> {
  const probe = createServer().listen(port, 'localhost');
  await once(probe, 'listening').catch(() => {
    throw new OperatorError(
      `Port ${port} is in use: stop the program that holds it, or set ${settingName} to another port.`,
    );
  });
  await once(probe.close(), 'close');
}

/** Runs Expo's dev server until it exits or this process is told to stop. */
export async function runExpo(options: {
  port: number;
  apiUrl: string;
  isLan: boolean;
}): Promise<void> {
  const appDirectory = new URL('../../app/', import.meta.url);
  const expoCli = createRequire(appDirectory).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [expoCli, 'start', '--port', String(options.port), options.isLan ? '--lan' : '--localhost'],
    {
      cwd: appDirectory,
      // Without standard input, Expo does not clear the addresses from the terminal.
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: options.apiUrl,
      },
    },
  );
  process.once('SIGINT', () => expo.kill()).once('SIGTERM', () => expo.kill());
  await once(expo, 'exit');
}
