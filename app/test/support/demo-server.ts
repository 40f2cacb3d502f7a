import { fork } from 'node:child_process';
import { once } from 'node:events';
import { runInThisContext } from 'node:vm';

/** Starts the real API on the seeded demo, and points the app's `fetch` at it. */
export async function startDemoServer(email) {
  const entryPoint = require.resolve('../../../server/test/support/serve-demo.ts');
  const child = fork(entryPoint, [email], { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  const { url, token } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`serve-demo exited with code ${exitCode}`)));
  });

  // The preset replaces `fetch` with a mock of Expo's, so Node's is read from outside the sandbox.
  const nodeFetch = runInThisContext('fetch');
  global.fetch = (path, { method, headers, body }) =>
    nodeFetch(url + path, { method, headers, body });

  return {
    token,
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
